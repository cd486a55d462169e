import type { CompanySummary } from '@footing/domain/companies/types';
import type { KeyValueStorage } from '../../platform/device';
import type { AccountState } from '../../store/accountSlice';
import { SerialQueue } from '../SerialQueue';
import { getAccountPrefix } from '../storage/storageKeys';
import { readValues, writeValues } from '../storage/storedValues';

/** Keeps a value under 500 KB for a user with thousands of companies. */
const SUMMARIES_PER_CHUNK = 100;

/** Saves each field of the account under its own key, and the summaries in chunks. */
export class AccountStorage {
  private readonly writeQueue = new SerialQueue();
  private readonly keyPrefix: string;
  private storedChunkCount = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = getAccountPrefix(userId);
  }

  async restoreAccount(storedKeys: string[]): Promise<Partial<AccountState>> {
    const keys = storedKeys.filter(key => key.startsWith(this.keyPrefix));
    const values = await readValues(this.storage, keys);
    const getValue = <Value>(name: string): Value | undefined =>
      values[keys.indexOf(`${this.keyPrefix}${name}`)] as Value | undefined;

    const chunkCount = getValue<number>('summaryChunkCount');
    this.storedChunkCount = chunkCount ?? 0;
    const chunks = Array.from({ length: this.storedChunkCount }, (_, index) =>
      getValue<CompanySummary[]>(`summaries-${index}`),
    );
    const hasAllSummaries = chunkCount !== undefined && !chunks.includes(undefined);
    return {
      user: getValue('user') ?? null,
      summaries: hasAllSummaries ? chunks.flatMap(chunk => chunk ?? []) : null,
      todoTemplates: getValue('todoTemplates') ?? null,
      selectedCompanyId: getValue('selectedCompanyId') ?? null,
      serverTimeOffsetMs: getValue('serverTimeOffsetMs') ?? 0,
      lastSyncedAt: getValue('lastSyncedAt') ?? null,
    };
  }

  /** A refused write is not repeated: the server sends the account again on the next launch. */
  saveAccount({ summaries, ...fields }: Partial<AccountState>): void {
    const valuesByName: Record<string, unknown> = fields;
    if (summaries) {
      const chunkCount = Math.ceil(summaries.length / SUMMARIES_PER_CHUNK);
      valuesByName.summaryChunkCount = chunkCount;
      // A chunk that is no longer needed is emptied, since it holds a former company's last message.
      this.storedChunkCount = Math.max(this.storedChunkCount, chunkCount);
      for (let index = 0; index < this.storedChunkCount; index += 1) {
        valuesByName[`summaries-${index}`] = summaries.slice(
          index * SUMMARIES_PER_CHUNK,
          (index + 1) * SUMMARIES_PER_CHUNK,
        );
      }
    }
    const entries = Object.entries(valuesByName).map(([name, value]) => [`${this.keyPrefix}${name}`, value]);
    void this.writeQueue.runTask(() => writeValues(this.storage, Object.fromEntries(entries)));
  }

  waitUntilSaved(): Promise<void> {
    return this.writeQueue.waitUntilIdle();
  }
}
