import type { Company, CompanySummary } from '@footing/domain/companies/types';
import type { RecordsByCollection } from '@footing/domain/records/collections';
import type { User } from '@footing/domain/users/types';
import type { RecordSet } from '../../dev/fixtures/writeRecords';
import { callAdmin } from './admin/callAdmin';

interface KnownRecords extends RecordsByCollection {
  users: User;
  companies: Company;
  companySummaries: CompanySummary;
}

type StoredRecord<Name> = Name extends keyof KnownRecords ? KnownRecords[Name] : Record<string, unknown>;

/** Returns null for a missing document. A deleted record is returned as its tombstone, with `deletedAt`. */
export async function readRecord<Name extends string>(collection: Name, id: string) {
  return (await callAdmin('readRecord', collection, id)) as StoredRecord<Name> | null;
}

/** Returns the records whose fields equal `fields`, without tombstones and in no defined order. */
export async function queryRecords<Name extends string>(
  collection: Name,
  fields: Partial<StoredRecord<Name>>,
) {
  return (await callAdmin('queryRecords', collection, fields)) as StoredRecord<Name>[];
}

/** Changes `fields` and `updatedAt` as the server would, so triggers and listeners see the change. */
export function updateRecord<Name extends string>(
  collection: Name,
  id: string,
  fields: Partial<StoredRecord<Name>>,
) {
  return callAdmin('updateRecord', collection, id, fields);
}

/** Stores complete records. Unlike `seedRecords`, it adds no defaults and recomputes no summary. */
export function storeRecords(recordSet: RecordSet) {
  return callAdmin('writeRecords', recordSet);
}
