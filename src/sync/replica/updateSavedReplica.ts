import { groupByKey } from '@footing/domain/arrays';
import type { RecordChange } from '@footing/domain/records/collections';
import type { SessionContext } from '../SessionContext';
import { getCollectionPrefix } from '../storage/storageKeys';
import { CollectionStorage } from './CollectionStorage';

/**
 * Adds confirmed `changes` to a replica that is not in memory, so that an offline visit still shows them.
 * They all go to the priority partition, which leaves the history unread.
 */
export async function updateSavedReplica(
  { storage, userId }: SessionContext,
  companyId: string,
  changes: RecordChange[],
): Promise<void> {
  for (const [collection, collectionChanges] of groupByKey(changes, change => change.collection)) {
    const keyPrefix = getCollectionPrefix(userId, companyId, collection);
    const collectionStorage = new CollectionStorage(storage, keyPrefix, () => 'priority');
    await collectionStorage.restoreManifest();
    await collectionStorage.restorePartition('priority');
    // Without a cursor, the company was never visited or its membership has ended.
    if (collectionStorage.progress.cursor !== null) {
      await collectionStorage.saveChanges(collectionChanges.map(change => change.record));
    }
  }
}
