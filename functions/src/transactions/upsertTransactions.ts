import { FieldValue, type DocumentSnapshot, type WriteBatch } from 'firebase-admin/firestore';
import { splitIntoChunks } from '@footing/domain/arrays';
import {
  buildNewTransaction,
  deduplicateRows,
  getImportOutcome,
  LEDGER_FIELDS,
  pickLedgerFields,
  type ImportOutcome,
} from '@footing/domain/transactions/importRows';
import { getTransactionId } from '@footing/domain/transactions/transactionId';
import type { ImportCounts, ImportRow, LedgerFields } from '@footing/domain/transactions/types';
import { retryOnConflict } from '../core/compareAndSet';
import { encodeChange, encodeRecord } from '../core/encodeRecord';
import { getDatabase } from '../core/firebase';
import { decodeSnapshot, getReference } from '../core/records';

const BATCH_ROW_COUNT = 500;
const CONCURRENT_BATCH_COUNT = 4;

export interface UpsertOptions {
  companyId: string;
  userId: string;
  /** Stored on the records that this call creates. */
  importId?: string;
}

function addRowWrite(
  batch: WriteBatch,
  row: ImportRow,
  snapshot: DocumentSnapshot,
  { companyId, userId, importId }: UpsertOptions,
): ImportOutcome {
  const outcome = getImportOutcome(row, decodeSnapshot<LedgerFields & { id: string }>(snapshot));
  if (outcome === 'updated') {
    // Writing only the ledger fields keeps an edit that was committed after the read.
    const fields = { id: snapshot.id, ...pickLedgerFields(row), updatedBy: userId };
    batch.update(snapshot.ref, encodeChange(fields));
  }
  if (outcome === 'created') {
    const record = buildNewTransaction(row, {
      companyId,
      userId,
      source: 'import',
      importId: importId ?? null,
      now: Date.now(),
    });
    // Both writes fail if a concurrent import has created the record since the read.
    if (snapshot.exists) {
      batch.update(
        snapshot.ref,
        { ...encodeChange(record), deletedAt: FieldValue.delete() },
        { lastUpdateTime: snapshot.updateTime },
      );
    } else {
      batch.create(snapshot.ref, encodeRecord(record));
    }
  }
  return outcome;
}

async function upsertBatch(rows: ImportRow[], options: UpsertOptions): Promise<ImportOutcome[]> {
  const references = rows.map(row =>
    getReference('transactions', getTransactionId(options.companyId, row.externalId)),
  );
  const snapshots = await getDatabase().getAll(...references, { fieldMask: [...LEDGER_FIELDS, 'deletedAt'] });
  const batch = getDatabase().batch();
  const outcomes = snapshots.map((snapshot, index) =>
    addRowWrite(batch, rows[index] as ImportRow, snapshot, options),
  );
  if (outcomes.some(outcome => outcome !== 'unchanged')) {
    await batch.commit();
  }
  return outcomes;
}

/**
 * Creates or updates one record for each distinct `externalId`. The caller validates `rows` first. Batches
 * commit separately, and a repeated call completes an interrupted one.
 */
export async function upsertTransactions(
  rows: readonly ImportRow[],
  options: UpsertOptions,
): Promise<ImportCounts> {
  const counts: ImportCounts = { createdCount: 0, updatedCount: 0, unchangedCount: 0 };
  const batches = splitIntoChunks(deduplicateRows(rows), BATCH_ROW_COUNT);
  for (const concurrentBatches of splitIntoChunks(batches, CONCURRENT_BATCH_COUNT)) {
    const outcomes = await Promise.all(
      concurrentBatches.map(batchRows => retryOnConflict(() => upsertBatch(batchRows, options))),
    );
    for (const outcome of outcomes.flat()) {
      counts[`${outcome}Count`] += 1;
    }
  }
  return counts;
}
