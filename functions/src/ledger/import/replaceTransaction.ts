import { randomUUID } from 'node:crypto';
import type { Membership } from '@footing/domain/companies/types';
import type { MutationContext } from '@footing/domain/mutations';
import { buildDeletion, type RecordChange } from '@footing/domain/records/collections';
import { pickLedgerFields } from '@footing/domain/transactions/importRows';
import { applyLedgerFields } from '@footing/domain/transactions/manualTransactions';
import { getTransactionId } from '@footing/domain/transactions/transactionId';
import type { ImportRow, Transaction } from '@footing/domain/transactions/types';
import { getDatabase } from '../../core/firebase';
import { CompanyRecordReader } from '../../core/records';
import { replaceRecord } from '../../core/replaceRecord';

/**
 * Moves a stored transaction, with its history and documents, to the id of `row`. It keeps its `importId`,
 * so undoing this import does not remove it. Does nothing if the old id is gone or the new one exists.
 */
export async function replaceTransaction(storedId: string, row: ImportRow, actor: Membership): Promise<void> {
  const { companyId } = actor;
  // The ids of the history comments derive from `mutationId`, so each replacement needs its own.
  const context: MutationContext = { mutationId: randomUUID(), companyId, actor, now: Date.now() };
  const transactionId = getTransactionId(companyId, row.externalId);
  await getDatabase().runTransaction(async databaseTransaction => {
    const records = new CompanyRecordReader(companyId, databaseTransaction);
    const [storedRecord, recordWithNewId, comments, documents] = await Promise.all([
      records.findRecord('transactions', storedId),
      records.findRecord('transactions', transactionId),
      records.queryRecords('comments', 'transactionId', storedId),
      records.queryRecords('documents', 'transactionId', storedId),
    ]);
    if (!storedRecord || recordWithNewId) {
      return;
    }
    const movedRecord: Transaction = {
      ...storedRecord,
      id: transactionId,
      externalId: row.externalId,
      source: 'import',
    };
    const changes: RecordChange[] = [
      buildDeletion('transactions', storedRecord, context.now),
      ...applyLedgerFields(movedRecord, pickLedgerFields(row), context),
      ...comments.map(record => ({ collection: 'comments' as const, record: { ...record, transactionId } })),
      ...documents.map(record => ({
        collection: 'documents' as const,
        record: { ...record, transactionId },
      })),
    ];
    for (const { collection, record } of changes) {
      replaceRecord(databaseTransaction, collection, record);
    }
  });
}
