import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { DAY_MS } from '@footing/domain/dates';
import { DomainError } from '@footing/domain/errors';
import type { ImportRow } from '@footing/domain/transactions/types';
import { encodeFields } from '../../core/encodeRecord';
import { getReference } from '../../core/records';

const BATCHES_COLLECTION = 'ledgerImportBatches';
const MAX_BATCH_ROW_COUNT = 2000;
/** A Firestore document holds at most 1 MiB. */
const MAX_BATCH_SIZE_BYTES = 900_000;
const BATCH_LIFETIME_MS = 7 * DAY_MS;

export interface StagedRow extends ImportRow {
  /** The stored transaction that this row replaces. */
  replacedTransactionId?: string;
}

function getBatchReference(stagingId: string, batchIndex: number): DocumentReference {
  return getReference(BATCHES_COLLECTION, `${stagingId}_${batchIndex}`);
}

function splitIntoBatches(rows: StagedRow[]): StagedRow[][] {
  const batches: StagedRow[][] = [];
  let batchSizeBytes = 0;
  for (const row of rows) {
    const rowSizeBytes = Buffer.byteLength(JSON.stringify(row));
    const batch = batches.at(-1);
    if (
      batch &&
      batch.length < MAX_BATCH_ROW_COUNT &&
      batchSizeBytes + rowSizeBytes <= MAX_BATCH_SIZE_BYTES
    ) {
      batch.push(row);
      batchSizeBytes += rowSizeBytes;
    } else {
      batches.push([row]);
      batchSizeBytes = rowSizeBytes;
    }
  }
  return batches;
}

/** Stores the rows, so that any of the staff's phones can finish the import. Returns the number of batches. */
export async function stageBatches(stagingId: string, rows: StagedRow[]): Promise<number> {
  const batches = splitIntoBatches(rows);
  // deleteAt is the field of the TTL policy.
  const deleteAt = Date.now() + BATCH_LIFETIME_MS;
  for (const [batchIndex, batch] of batches.entries()) {
    await getBatchReference(stagingId, batchIndex).set(
      encodeFields({ rowsJson: JSON.stringify(batch), deleteAt }),
    );
  }
  return batches.length;
}

export async function readBatch(
  stagingId: string,
  batchIndex: number,
  transaction: Transaction,
): Promise<StagedRow[]> {
  const snapshot = await transaction.get(getBatchReference(stagingId, batchIndex));
  if (!snapshot.exists) {
    throw new DomainError('ledger-import-expired', `stagingId=${stagingId} has no batchIndex=${batchIndex}`);
  }
  return JSON.parse(snapshot.get('rowsJson'));
}

export function deleteBatch(stagingId: string, batchIndex: number, transaction: Transaction): void {
  transaction.delete(getBatchReference(stagingId, batchIndex));
}
