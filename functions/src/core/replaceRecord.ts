import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { isTombstone, type CollectionName } from '@footing/domain/records/collections';
import { encodeChange, encodeRecord } from './encodeRecord';
import { getReference } from './records';

/** Creates `record`, or replaces the stored record or tombstone and continues its `revision`. */
export function replaceRecord(
  transaction: Transaction,
  collection: CollectionName,
  record: { id: string },
): void {
  const reference = getReference(collection, record.id);
  if (isTombstone(record)) {
    // `buildDeletion` has incremented the revision of the record that `transaction` read.
    transaction.set(reference, encodeRecord(record));
    return;
  }
  // Without `mergeFields`, the increment would start from zero.
  const data = { ...encodeChange(record), deletedAt: FieldValue.delete() };
  transaction.set(reference, data, { mergeFields: Object.keys(data) });
}
