import { groupByKey } from '@footing/domain/arrays';
import type { CollectionName, RecordChange } from '@footing/domain/records/collections';
import type { SessionContext } from '../SessionContext';
import { getCollectionPrefix } from '../storage/storageKeys';
import { CollectionStorage } from './CollectionStorage';

/**
 * Adds confirmed changes to the saved replica of a company that is not active, so that an offline visit still
 * shows them. They all go to the priority partition, which leaves the history unread.
 * It reads each collection once, so discard it before anything else writes to that replica.
 */
export class InactiveReplica {
  private readonly storagesByCollection = new Map<CollectionName, CollectionStorage>();

  constructor(
    private readonly context: SessionContext,
    readonly companyId: string,
  ) {}

  async applyChanges(changes: RecordChange[]): Promise<void> {
    for (const [collection, collectionChanges] of groupByKey(changes, change => change.collection)) {
      const storage = this.storagesByCollection.get(collection) ?? (await this.restoreStorage(collection));
      // Without a cursor, the company was never visited or its membership has ended.
      if (storage.progress.cursor !== null) {
        await storage.saveChanges(collectionChanges.map(change => change.record));
      }
    }
  }

  private async restoreStorage(collection: CollectionName): Promise<CollectionStorage> {
    const keyPrefix = getCollectionPrefix(this.context.userId, this.companyId, collection);
    const storage = new CollectionStorage(this.context.storage, keyPrefix, () => 'priority');
    await storage.restoreManifest();
    await storage.restorePartition('priority');
    this.storagesByCollection.set(collection, storage);
    return storage;
  }
}
