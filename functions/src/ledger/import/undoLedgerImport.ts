import type { Transaction as DatabaseTransaction } from 'firebase-admin/firestore';
import type { Document } from '@footing/domain/documents/types';
import { ledgerImportKeySchema } from '@footing/domain/ledger/schemas';
import { buildDeletion } from '@footing/domain/records/collections';
import type { Transaction } from '@footing/domain/transactions/types';
import { requireMembership } from '../../core/authorization';
import { defineCallable } from '../../core/defineCallable';
import { encodeRecord } from '../../core/encodeRecord';
import { getDatabase } from '../../core/firebase';
import { decodeQuerySnapshot, getReference, queryCompanyRecords } from '../../core/records';
import { hasMemberActivity } from './hasMemberActivity';
import { requireImport, writeImport, type StoredImport } from './importRecords';

/** A commit's limit of 10 MiB counts each removed record and its index entries, which take up to 22 KB. */
const UNDO_BATCH_ROW_COUNT = 400;

/** A document joins `receiptIds` only when its upload completes. */
async function readIdsWithUnfinishedUploads(
  companyId: string,
  databaseTransaction: DatabaseTransaction,
): Promise<Set<string | null>> {
  const snapshot = await databaseTransaction.get(
    queryCompanyRecords('documents', companyId).where('status', 'in', ['pending', 'uploading', 'failed']),
  );
  return new Set(decodeQuerySnapshot<Document>(snapshot).map(document => document.transactionId));
}

async function undoBatch(
  record: StoredImport,
  databaseTransaction: DatabaseTransaction,
): Promise<StoredImport> {
  const query = queryCompanyRecords('transactions', record.companyId)
    .where('importId', '==', record.id)
    .limit(UNDO_BATCH_ROW_COUNT);
  const transactions = decodeQuerySnapshot<Transaction>(await databaseTransaction.get(query));
  const linkedIds = await readIdsWithUnfinishedUploads(record.companyId, databaseTransaction);
  let { removedCount, remainingCount } = record;
  for (const transaction of transactions) {
    const reference = getReference('transactions', transaction.id);
    if (hasMemberActivity(transaction) || linkedIds.has(transaction.id)) {
      // Takes the record out of the next batch. Nothing that members see changes, so updatedAt stays.
      databaseTransaction.update(reference, { importId: null });
      remainingCount += 1;
    } else {
      databaseTransaction.set(
        reference,
        encodeRecord(buildDeletion('transactions', transaction, Date.now()).record),
      );
      removedCount += 1;
    }
  }
  const status = transactions.length < UNDO_BATCH_ROW_COUNT ? 'undone' : 'undoing';
  return writeImport({ ...record, status, removedCount, remainingCount }, databaseTransaction);
}

export const undoLedgerImport = defineCallable<'undoLedgerImport'>(
  { schema: ledgerImportKeySchema, options: { memory: '512MiB', concurrency: 4, timeoutSeconds: 120 } },
  async (key, userId) => {
    await requireMembership({ companyId: key.companyId, userId, role: 'accountant', access: 'write' });
    return getDatabase().runTransaction(async databaseTransaction =>
      undoBatch(await requireImport(key, databaseTransaction), databaseTransaction),
    );
  },
);
