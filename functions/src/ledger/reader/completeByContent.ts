import { CURRENCY_CODES } from '@footing/domain/currencies';
import type { ColumnMapping } from '@footing/domain/ledger/reading';
import { getCell, hasDigit, isMajority, isMapped, toKeywords } from './cells';
import { getUnmappedColumns, hasAmountColumn, isDirectionColumn, type SampledColumn } from './columns';
import { hasDateAndAmount } from './findTable';
import { getHeaderKey, isCardHeader } from './headerNames';
import { findCurrency, isAmountCell, isDash } from './parseAmountCell';
import { isDateCell } from './parseDate';
import type { Row } from './types';
import { getStatusCause, isBookedStatus } from './vocabulary';

const SAMPLE_ROW_COUNT = 1000;

function hasMatch({ cells }: SampledColumn, pattern: RegExp): boolean {
  return cells.some(cell => pattern.test(String(cell)));
}

/** Whether both columns have values other than zero, but never in the same row. */
function areMutuallyExclusive(rows: Row[], first: SampledColumn, second: SampledColumn): boolean {
  const hasValue = (row: Row, { index }: SampledColumn): boolean => /[1-9]/.test(String(getCell(row, index)));
  return (
    rows.some(row => hasValue(row, first)) &&
    rows.some(row => hasValue(row, second)) &&
    !rows.some(row => hasValue(row, first) && hasValue(row, second))
  );
}

/** Finds a debit column followed by a credit column, or else one amount column. */
function findAmountColumns(columns: SampledColumn[], rows: Row[]): ColumnMapping {
  const numericColumns = columns.filter(({ cells }) =>
    isMajority(
      cells.filter(cell => !isDash(cell)),
      isAmountCell,
    ),
  );
  // Check and account numbers have no decimals.
  const decimalColumns = numericColumns.filter(column => hasMatch(column, /[.,]\d{1,2}(?!\d)/));
  const candidates = decimalColumns.length > 0 ? decimalColumns : numericColumns;
  const datedRows = rows.slice(0, SAMPLE_ROW_COUNT).filter(hasDateAndAmount);
  for (const debit of numericColumns) {
    const credit = numericColumns.find(({ index }) => index === debit.index + 1);
    const hasCandidate = candidates.some(column => column === debit || column === credit);
    if (credit && hasCandidate && areMutuallyExclusive(datedRows, debit, credit)) {
      return { debit: debit.index, credit: credit.index };
    }
  }
  // A balance is rarely negative.
  const amount = candidates.find(column => hasMatch(column, /[-(]/)) ?? candidates[0];
  return { amount: amount?.index ?? null };
}

/** The payee is the column with the most distinct text. */
function findPayeeColumn(columns: SampledColumn[]): SampledColumn | undefined {
  const letterCounts = columns.map(({ cells }) => [...new Set(cells)].join('').replace(/\P{L}/gu, '').length);
  const maxLetterCount = Math.max(...letterCounts);
  return maxLetterCount > 0 ? columns[letterCounts.indexOf(maxLetterCount)] : undefined;
}

/** "From" and "To" name the two parties, as in Venmo's file, unless they hold a period or account numbers. */
function findPartyColumns(columns: SampledColumn[]): ColumnMapping {
  const nameColumns = columns.filter(({ cells }) => isMajority(cells, cell => !hasDigit(cell)));
  const [payer, payee] = ['from', 'to'].map(key => nameColumns.find(({ name }) => toKeywords(name) === key));
  return payer && payee ? { payer: payer.index, payee: payee.index } : {};
}

function isStatusColumn({ cells }: SampledColumn): boolean {
  return (
    cells.every(cell => isBookedStatus(cell) || getStatusCause(String(cell))) && cells.some(isBookedStatus)
  );
}

/** A client's answer can be "Refund" or "Cancelled", and a customer's card can be of the kind "debit". */
function canDescribeTransaction({ name }: SampledColumn): boolean {
  return !isCardHeader(name) && !['question', 'answer'].includes(getHeaderKey(name));
}

/** Finds a column that repeats one currency code in each of `rowCount` rows. */
function findCurrencyColumn(candidates: SampledColumn[], rowCount: number): SampledColumn | undefined {
  return candidates.find(
    ({ name, cells }) =>
      !/foreign|original|local/.test(getHeaderKey(name)) &&
      cells.length >= rowCount &&
      new Set(cells).size === 1 &&
      CURRENCY_CODES.has(String(cells[0])),
  );
}

/** Maps the fields that no header names to the columns whose cells fit them. */
export function completeByContent(
  headerMapping: ColumnMapping,
  columns: SampledColumn[],
  rows: Row[],
): ColumnMapping {
  const mapping = { ...headerMapping };
  const getCandidates = (): SampledColumn[] => getUnmappedColumns(columns, mapping);
  mapping.date ??= getCandidates().find(({ cells }) => isMajority(cells, isDateCell))?.index ?? null;
  if (!hasAmountColumn(mapping)) {
    Object.assign(mapping, findAmountColumns(getCandidates(), rows));
  }
  mapping.status ??= getCandidates().filter(canDescribeTransaction).find(isStatusColumn)?.index ?? null;
  if (!isMapped(mapping.payee)) {
    Object.assign(mapping, findPartyColumns(getCandidates()));
  }
  mapping.payee ??= findPayeeColumn(getCandidates())?.index ?? null;
  const hasOnlySingleWords = ({ cells }: SampledColumn): boolean =>
    cells.every(cell => !toKeywords(cell).includes(' '));
  mapping.direction ??=
    getCandidates().filter(canDescribeTransaction).filter(hasOnlySingleWords).find(isDirectionColumn)
      ?.index ?? null;
  if (!columns.some(({ name }) => findCurrency(name))) {
    const datedRowCount =
      columns.find(({ index }) => index === mapping.date)?.cells.filter(hasDigit).length ?? 0;
    mapping.currency ??= findCurrencyColumn(getCandidates(), datedRowCount)?.index ?? null;
  }
  return mapping;
}
