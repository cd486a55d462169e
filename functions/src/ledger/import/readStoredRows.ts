import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { splitIntoChunks } from '@footing/domain/arrays';
import { LEDGER_FIELDS } from '@footing/domain/transactions/importRows';
import { getTransactionId } from '@footing/domain/transactions/transactionId';
import type { LedgerField, Transaction } from '@footing/domain/transactions/types';
import { getDatabase } from '../../core/firebase';
import { decodeSnapshot, getReference, queryCompanyRecords } from '../../core/records';
import { computeTotals } from '../reader/computeTotals';
import type { LedgerRow } from '../reader/types';
import { ACTIVITY_FIELDS, type ActivityField } from './hasMemberActivity';

const STORED_FIELDS = ['externalId', ...LEDGER_FIELDS, ...ACTIVITY_FIELDS];
const LOOKUP_ROW_COUNT = 2000;

export type StoredRow = Pick<Transaction, 'id' | 'externalId' | LedgerField | ActivityField>;

/** Returns, by `externalId`, the stored transactions within the dates of `rows` or with one of their ids. */
export async function readStoredRows(
  companyId: string,
  rows: LedgerRow[],
  hasExternalIdColumn: boolean,
): Promise<Map<string, StoredRow>> {
  const storedRows = new Map<string, StoredRow>();
  const addSnapshot = (snapshot: DocumentSnapshot): void => {
    const storedRow = decodeSnapshot<StoredRow>(snapshot);
    if (storedRow) {
      storedRows.set(storedRow.externalId, storedRow);
    }
  };
  const { minDate, maxDate } = computeTotals(rows);
  if (!minDate || !maxDate) {
    return storedRows;
  }
  const query = queryCompanyRecords('transactions', companyId)
    .where('date', '>=', minDate)
    .where('date', '<=', maxDate)
    .select(...STORED_FIELDS);
  // Streaming releases each snapshot, which is many times the size of its fields.
  for await (const snapshot of query.stream() as AsyncIterable<unknown>) {
    addSnapshot(snapshot as DocumentSnapshot);
  }

  // A derived id contains its date. An id from the file can belong to a record with any date.
  const unmatchedRows = hasExternalIdColumn ? rows.filter(row => !storedRows.has(row.externalId)) : [];
  for (const chunk of splitIntoChunks(unmatchedRows, LOOKUP_ROW_COUNT)) {
    const references = chunk.map(row =>
      getReference('transactions', getTransactionId(companyId, row.externalId)),
    );
    (await getDatabase().getAll(...references, { fieldMask: STORED_FIELDS })).forEach(addSnapshot);
  }
  return storedRows;
}
