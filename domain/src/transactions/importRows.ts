import type { EpochMs } from '../records/types';
import { EMPTY_FLAG_FIELDS } from './flags';
import { getTransactionId } from './transactionId';
import type { ImportRow, LedgerField, LedgerFields, Transaction } from './types';

export const LEDGER_FIELDS: readonly LedgerField[] = ['date', 'payee', 'amountCents', 'currency', 'account'];

export type ImportOutcome = 'created' | 'updated' | 'unchanged';

export interface TransactionOrigin extends Pick<Transaction, 'companyId' | 'source' | 'importId'> {
  userId: string;
  now: EpochMs;
}

export function pickLedgerFields({
  date,
  payee,
  amountCents,
  currency,
  account,
}: LedgerFields): LedgerFields {
  return { date, payee, amountCents, currency, account };
}

/** Keeps the last row of each `externalId`, as consecutive calls would. */
export function deduplicateRows<Row extends ImportRow>(rows: readonly Row[]): Row[] {
  return [...new Map(rows.map(row => [row.externalId, row])).values()];
}

/** `storedFields` is absent for a missing record and for a tombstone. */
export function getImportOutcome(
  row: LedgerFields,
  storedFields: LedgerFields | null | undefined,
): ImportOutcome {
  if (!storedFields) {
    return 'created';
  }
  return LEDGER_FIELDS.every(field => row[field] === storedFields[field]) ? 'unchanged' : 'updated';
}

export function buildNewTransaction(row: ImportRow, origin: TransactionOrigin): Transaction {
  return {
    id: getTransactionId(origin.companyId, row.externalId),
    companyId: origin.companyId,
    externalId: row.externalId,
    source: origin.source,
    importId: origin.importId,
    ...pickLedgerFields(row),
    description: row.description ?? '',
    categoryId: row.categoryId ?? null,
    dimensionId: row.dimensionId ?? null,
    fieldVersions: {},
    flagState: 'none',
    flagVersion: 0,
    ...EMPTY_FLAG_FIELDS,
    receiptIds: [],
    updatedBy: origin.userId,
    updatedAt: origin.now,
  };
}
