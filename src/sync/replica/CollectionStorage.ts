import type { CompanyRecord, EpochMs } from '@footing/domain/records/types';
import type { KeyValueStorage } from '../../platform/device';
import type { BackfillPosition } from '../../services/Backend';
import { readValue, readValues, removeValues, writeValues } from '../storage/storedValues';
import { shouldReplaceRecord } from './shouldReplaceRecord';

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a value stays under 500 KB. */
const MAX_CHUNK_LENGTH = 160_000;
/** Each read yields to the event loop, which keeps the app responsive while the history is restored. */
const CHUNKS_PER_READ = 8;

export type Partition = 'priority' | 'history';

export interface SyncProgress {
  /** Every change up to this server time is saved or awaits the backfill. Null before the first snapshot. */
  cursor: EpochMs | null;
  backfillPosition: BackfillPosition | null;
  isPriorityComplete: boolean;
  isBackfillComplete: boolean;
}

export interface SaveOptions {
  progress?: Partial<SyncProgress>;
  isFromListener?: boolean;
}

interface Manifest extends SyncProgress {
  /** The serialized length of each chunk. */
  chunkLengths: Record<Partition, number[]>;
}

interface Chunk {
  key: string;
  partition: Partition;
  length: number;
  recordsById: Map<string, CompanyRecord>;
}

const INITIAL_PROGRESS: SyncProgress = {
  cursor: null,
  backfillPosition: null,
  isPriorityComplete: false,
  isBackfillComplete: false,
};

function measureRecord(record: CompanyRecord): number {
  return JSON.stringify(record).length + ','.length;
}

/**
 * Saves one collection of one company in chunks, so that a change rewrites only its own chunk.
 * Callers run one method at a time. They restore a partition, `priority` first, before they save to it.
 */
export class CollectionStorage {
  progress = INITIAL_PROGRESS;
  private chunks: Record<Partition, Chunk[]> = { priority: [], history: [] };
  private readonly chunksByRecordId = new Map<string, Chunk>();
  private readonly unsavedChunks = new Set<Chunk>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly getPartition: (record: CompanyRecord) => Partition,
  ) {}

  get hasHistory(): boolean {
    return this.chunks.history.length > 0;
  }

  private get manifestKey(): string {
    return `${this.keyPrefix}manifest`;
  }

  /** An unreadable manifest counts as missing, so that the collection is fetched again. */
  async restoreManifest(): Promise<void> {
    const manifest = await readValue<Manifest>(this.storage, this.manifestKey).catch(() => undefined);
    if (manifest) {
      const { chunkLengths, ...progress } = manifest;
      this.progress = progress;
      chunkLengths.priority.forEach(length => this.appendChunk('priority', length));
      chunkLengths.history.forEach(length => this.appendChunk('history', length));
    }
  }

  /** A missing, corrupt or unreadable chunk resets the collection, so that it is fetched again. */
  async restorePartition(partition: Partition): Promise<CompanyRecord[]> {
    const restoredRecords: CompanyRecord[] = [];
    for (let startIndex = 0; startIndex < this.chunks[partition].length; startIndex += CHUNKS_PER_READ) {
      const chunks = this.chunks[partition].slice(startIndex, startIndex + CHUNKS_PER_READ);
      const values = await readValues<CompanyRecord[]>(
        this.storage,
        chunks.map(chunk => chunk.key),
      ).catch(() => []);
      for (const [index, chunk] of chunks.entries()) {
        const records = values[index];
        if (!Array.isArray(records)) {
          await this.resetCollection();
          return [];
        }
        for (const record of records) {
          chunk.recordsById.set(record.id, record);
          this.chunksByRecordId.set(record.id, chunk);
          restoredRecords.push(record);
        }
      }
    }
    if (partition === 'history') {
      this.mergeDuplicateRecords();
    }
    return restoredRecords;
  }

  /**
   * Writes the records and the progress atomically, so the saved cursor never passes an unsaved record.
   * When the storage refuses, the next call writes these chunks too.
   */
  async saveChanges(records: CompanyRecord[], { progress, isFromListener }: SaveOptions = {}): Promise<void> {
    records.forEach(record => this.putRecord(record, isFromListener));
    if (!progress && this.unsavedChunks.size === 0) {
      return;
    }
    this.progress = { ...this.progress, ...progress };
    const manifest: Manifest = {
      ...this.progress,
      chunkLengths: {
        priority: this.chunks.priority.map(chunk => chunk.length),
        history: this.chunks.history.map(chunk => chunk.length),
      },
    };
    const valuesByKey: Record<string, unknown> = { [this.manifestKey]: manifest };
    for (const chunk of this.unsavedChunks) {
      valuesByKey[chunk.key] = [...chunk.recordsById.values()];
    }
    if (await writeValues(this.storage, valuesByKey)) {
      this.unsavedChunks.clear();
    }
  }

  /** `InactiveReplica` does not read the history, so it can leave a record in both partitions. */
  private mergeDuplicateRecords(): void {
    for (const chunk of this.chunks.priority) {
      for (const record of chunk.recordsById.values()) {
        if (this.chunksByRecordId.get(record.id) !== chunk) {
          this.removeRecord(chunk, record);
          this.putRecord(record);
        }
      }
    }
  }

  private removeRecord(chunk: Chunk, record: CompanyRecord): void {
    chunk.recordsById.delete(record.id);
    chunk.length -= measureRecord(record);
    this.unsavedChunks.add(chunk);
  }

  private putRecord(record: CompanyRecord, isFromListener = false): void {
    const oldChunk = this.chunksByRecordId.get(record.id);
    const oldRecord = oldChunk?.recordsById.get(record.id);
    if (oldChunk && oldRecord) {
      if (!shouldReplaceRecord(oldRecord, record, isFromListener)) {
        return;
      }
      this.removeRecord(oldChunk, oldRecord);
    }

    const partition = this.getPartition(record);
    const recordLength = measureRecord(record);
    const newChunk =
      [oldChunk, this.chunks[partition].at(-1)].find(
        chunk => chunk?.partition === partition && chunk.length + recordLength <= MAX_CHUNK_LENGTH,
      ) ?? this.appendChunk(partition, 0);
    newChunk.recordsById.set(record.id, record);
    newChunk.length += recordLength;
    this.chunksByRecordId.set(record.id, newChunk);
    this.unsavedChunks.add(newChunk);
  }

  private appendChunk(partition: Partition, length: number): Chunk {
    const key = `${this.keyPrefix}${partition}-${this.chunks[partition].length}`;
    const chunk: Chunk = { key, partition, length, recordsById: new Map() };
    this.chunks[partition].push(chunk);
    return chunk;
  }

  private async resetCollection(): Promise<void> {
    const chunkKeys = [...this.chunks.priority, ...this.chunks.history].map(chunk => chunk.key);
    this.progress = INITIAL_PROGRESS;
    this.chunks = { priority: [], history: [] };
    this.chunksByRecordId.clear();
    await removeValues(this.storage, [this.manifestKey, ...chunkKeys]);
  }
}
