import type { Transaction } from 'firebase-admin/firestore';
import type { ClassificationCollection } from '@footing/domain/admin/types';
import { DomainError } from '@footing/domain/errors';
import type { RecordsByCollection } from '@footing/domain/records/collections';
import { queryCompanyRecords, readDocument, readQuery } from '../core/records';
import { replaceRecord } from '../core/replaceRecord';
import { requireActiveCompany } from './requireCompany';

export function listClassifications<Name extends ClassificationCollection>(
  collection: Name,
  companyId: string,
  transaction: Transaction,
): Promise<RecordsByCollection[Name][]> {
  return readQuery(queryCompanyRecords(collection, companyId), transaction);
}

/** Creates or replaces `record`, unless `requireUnique` throws for the company's other records. */
export async function saveClassification<Name extends ClassificationCollection>(
  collection: Name,
  record: { id: string; companyId: string },
  requireUnique: (otherRecords: RecordsByCollection[Name][]) => void,
  transaction: Transaction,
): Promise<void> {
  const { id, companyId } = record;
  await requireActiveCompany(companyId, transaction);
  const storedRecord = await readDocument<RecordsByCollection[Name]>(collection, id, transaction);
  if (storedRecord && storedRecord.companyId !== companyId) {
    throw new DomainError('invalid-request', `id=${id} does not belong to companyId=${companyId}`);
  }
  const companyRecords = await listClassifications(collection, companyId, transaction);
  requireUnique(companyRecords.filter(companyRecord => companyRecord.id !== id));

  const newRecord = { ...record, archived: storedRecord?.archived ?? false };
  replaceRecord(transaction, collection, newRecord);
}
