import type { ColumnMapping } from '@footing/domain/ledger/reading';
import { isMapped } from './cells';
import { getHeaderKey, JOURNAL_ACCOUNT_KEYS } from './headerNames';
import type { Table } from './types';
import { isLedgerEntryType } from './vocabulary';

const SAMPLE_ROW_COUNT = 200;
const LEDGER_HEADER_KEYS = ['split', 'splitaccount', ...JOURNAL_ACCOUNT_KEYS];

/** Whether the file has a "Debit" column, and a header or an entry type that only a ledger writes. */
export function hasLedgerDebits({ header, rows }: Table, { debit }: ColumnMapping): boolean {
  const headerKeys = header?.map(getHeaderKey) ?? [];
  if (!isMapped(debit) || headerKeys[debit] !== 'debit') {
    return false;
  }
  return (
    headerKeys.some(key => LEDGER_HEADER_KEYS.includes(key)) ||
    rows.slice(0, SAMPLE_ROW_COUNT).some(row => row.cells.some(isLedgerEntryType))
  );
}
