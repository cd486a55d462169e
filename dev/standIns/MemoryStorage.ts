import type { KeyValueStorage } from '../../src/platform/device';

/** Android cannot read a row over 2 MB. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** While true, every write is rejected. */
  isFull = false;

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isFull) {
      throw new Error(`Storage is full; rejected keys=${Object.keys(entries).join(',')}`);
    }
    for (const [key, value] of Object.entries(entries)) {
      const sizeBytes = new TextEncoder().encode(value).length;
      if (sizeBytes > MAX_VALUE_BYTES) {
        throw new Error(`sizeBytes=${sizeBytes} of key=${key} exceeds MAX_VALUE_BYTES=${MAX_VALUE_BYTES}`);
      }
    }
    for (const [key, value] of Object.entries(entries)) {
      this.entries.set(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.entries.delete(key);
    }
  }

  async getAllKeys(): Promise<string[]> {
    return Array.from(this.entries.keys());
  }
}
