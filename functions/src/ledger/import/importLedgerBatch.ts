import { DomainError } from '@footing/domain/errors';
import type { LedgerImportKey } from '@footing/domain/ledger/contracts';
import { ledgerImportKeySchema } from '@footing/domain/ledger/schemas';
import { requireMembership } from '../../core/authorization';
import { defineCallable } from '../../core/defineCallable';
import { getDatabase } from '../../core/firebase';
import { upsertTransactions } from '../../transactions/upsertTransactions';
import { requireImport, writeImport, type StoredImport } from './importRecords';
import { replaceTransaction } from './replaceTransaction';
import { deleteBatch, readBatch, type StagedRow } from './stagedBatches';

function requireNotUndone(record: StoredImport): StoredImport {
  if (record.status === 'undoing' || record.status === 'undone') {
    throw new DomainError('ledger-import-undone', `importId=${record.id} has status=${record.status}`);
  }
  return record;
}

/** `rows` is null when no batch is left. */
function readNextBatch(key: LedgerImportKey): Promise<{ record: StoredImport; rows: StagedRow[] | null }> {
  return getDatabase().runTransaction(async transaction => {
    const record = requireNotUndone(await requireImport(key, transaction));
    const hasBatch = record.status === 'importing';
    const rows = hasBatch ? await readBatch(record.stagingId, record.completedBatchCount, transaction) : null;
    return { record, rows };
  });
}

function completeBatch(key: LedgerImportKey, batchIndex: number): Promise<StoredImport> {
  return getDatabase().runTransaction(async transaction => {
    const record = await requireImport(key, transaction);
    if (record.status === 'undone') {
      // The undo ended before this batch was written, so it has more to remove.
      return writeImport({ ...record, status: 'undoing' }, transaction);
    }
    if (record.status !== 'importing' || record.completedBatchCount !== batchIndex) {
      return record;
    }
    deleteBatch(record.stagingId, batchIndex, transaction);
    const completedBatchCount = batchIndex + 1;
    const status = completedBatchCount === record.batchCount ? 'completed' : 'importing';
    return writeImport({ ...record, completedBatchCount, status }, transaction);
  });
}

export const importLedgerBatch = defineCallable<'importLedgerBatch'>(
  { schema: ledgerImportKeySchema, options: { memory: '512MiB', concurrency: 4, timeoutSeconds: 120 } },
  async (key, userId) => {
    const { companyId, importId } = key;
    const { membership } = await requireMembership({
      companyId,
      userId,
      role: 'accountant',
      access: 'write',
    });
    const { record, rows } = await readNextBatch(key);
    if (!rows) {
      return record;
    }
    for (const row of rows) {
      if (row.replacedTransactionId) {
        await replaceTransaction(row.replacedTransactionId, row, membership);
      }
    }
    await upsertTransactions(rows, { companyId, userId, importId });
    return requireNotUndone(await completeBatch(key, record.completedBatchCount));
  },
);
