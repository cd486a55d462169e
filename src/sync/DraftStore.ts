import type { KeyValueStorage, Unsubscribe } from '../platform/device';
import { SerialQueue } from './SerialQueue';
import { getDraftsPrefix } from './storage/storageKeys';
import { readValues, removeValues, writeValues } from './storage/storedValues';

/** One user's unsubmitted input by key. It is outside the Redux store, so a keystroke runs no selector. */
export class DraftStore {
  private readonly valuesByKey = new Map<string, unknown>();
  private readonly unsavedKeys = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private readonly writeQueue = new SerialQueue();
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = getDraftsPrefix(userId);
  }

  async restoreDrafts(storedKeys: string[]): Promise<void> {
    const keys = storedKeys.filter(key => key.startsWith(this.keyPrefix));
    const values = await readValues(this.storage, keys);
    keys.forEach((key, index) => this.valuesByKey.set(key.slice(this.keyPrefix.length), values[index]));
  }

  getDraft<Draft>(key: string): Draft | undefined {
    return this.valuesByKey.get(key) as Draft | undefined;
  }

  listDraftKeys(): string[] {
    return [...this.valuesByKey.keys()].filter(key => this.getDraft(key) !== undefined);
  }

  /** `undefined` removes the draft. */
  setDraft(key: string, value: unknown): void {
    if (this.isClosed) {
      return;
    }
    this.valuesByKey.set(key, value);
    this.unsavedKeys.add(key);
    this.listeners.forEach(listener => listener());
    void this.writeQueue.runTask(() => this.saveDrafts());
  }

  readonly subscribeToChanges = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Writes the drafts that the storage refused once more, and resolves when no write is in progress. */
  closeStore(): Promise<void> {
    if (!this.isClosed) {
      this.isClosed = true;
      void this.writeQueue.runTask(() => this.saveDrafts());
    }
    return this.writeQueue.waitUntilIdle();
  }

  /** A draft that the storage refuses stays in memory, and is written with the next change. */
  private async saveDrafts(): Promise<void> {
    for (const key of [...this.unsavedKeys]) {
      this.unsavedKeys.delete(key);
      const storageKey = `${this.keyPrefix}${key}`;
      const value = this.valuesByKey.get(key);
      const isSaved = await (value === undefined
        ? removeValues(this.storage, [storageKey])
        : writeValues(this.storage, { [storageKey]: value }));
      if (!isSaved) {
        this.unsavedKeys.add(key);
      }
    }
  }
}
