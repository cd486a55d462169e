import type { Transaction } from 'firebase-admin/firestore';
import type { Company } from '@footing/domain/companies/types';
import type { RecordsByCollection } from '@footing/domain/records/collections';
import { encodeChange } from './encodeRecord';
import { getReference } from './records';

type UpdatableRecords = RecordsByCollection & { companies: Company };

/** Changes `fields` and renews `updatedAt`, through which replicas learn of the change. */
export function updateRecord<Name extends keyof UpdatableRecords>(
  transaction: Transaction,
  collection: Name,
  id: string,
  fields: Partial<UpdatableRecords[Name]>,
): void {
  transaction.update(getReference(collection, id), encodeChange({ ...fields, id }));
}
