import type { ColumnMapping } from '@footing/domain/ledger/reading';
import { getCell, hasAmount, isMapped, toKeywords, type ColumnIndex } from './cells';
import { parseAmountCell } from './parseAmountCell';
import { parseDate } from './parseDate';
import type { Row, Table } from './types';
import { isBankOrCardAccount } from './vocabulary';

const SAMPLE_ROW_COUNT = 200;

function readCents(row: Row, columnIndex: ColumnIndex): number {
  const result = parseAmountCell(getCell(row, columnIndex));
  return result.isValid ? result.amountCents : 0;
}

/** Whether the balances of two neighboring rows differ by an amount of one of them. */
function isBalanceContinued(
  first: Row,
  second: Row,
  { amount, debit, credit, balance }: ColumnMapping,
): boolean {
  const [firstCents, secondCents] = [readCents(first, balance), readCents(second, balance)];
  const amounts = [first, second].flatMap(row =>
    [amount, debit, credit].map(index => Math.abs(readCents(row, index))),
  );
  const differenceCents = Math.abs(firstCents - secondCents);
  // A zero proves nothing: a journal's running balance returns to it after each entry.
  return ![firstCents, secondCents, differenceCents].includes(0) && amounts.includes(differenceCents);
}

/**
 * An "Account" column can name the other side of each transaction. In a register it is the category, and one
 * balance runs through all of its values. In a statement it is the payee's account, which card payments lack.
 */
export function unmapOffsetAccounts(table: Table, mapping: ColumnMapping): ColumnMapping {
  if (table.format === 'ofx' || !isMapped(mapping.account) || isMapped(mapping.externalId)) {
    return mapping;
  }
  const rows = table.rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(row => hasAmount(row, mapping) && parseDate(getCell(row, mapping.date)));
  const accounts = rows.map(row => toKeywords(getCell(row, mapping.account)));
  if (new Set(accounts.filter(account => account !== '')).size < 2) {
    return mapping;
  }
  const hasOneBalance = rows.every((row, index) => {
    const nextRow = rows[index + 1];
    return !nextRow || accounts[index] === accounts[index + 1] || isBalanceContinued(row, nextRow, mapping);
  });
  if (hasOneBalance) {
    return { ...mapping, account: null, category: mapping.category ?? mapping.account };
  }
  const hasPayeeAccounts = accounts.includes('') && !accounts.some(isBankOrCardAccount);
  return hasPayeeAccounts ? { ...mapping, account: null } : mapping;
}
