import { CURRENCY_CODES } from '@footing/domain/currencies';
import type { ColumnMapping } from '@footing/domain/ledger/reading';
import { hasDigit, isMajority, isMapped, toKeywords } from './cells';
import { getUnmappedColumns, isDirectionColumn, type SampledColumn } from './columns';
import { findAmountColumns } from './findAmountColumns';
import { getHeaderKey, isCardHeader } from './headerNames';
import { findCurrency } from './parseAmountCell';
import { isDateCell } from './parseDate';
import type { Row } from './types';
import { getStatusCause, isBookedStatus } from './vocabulary';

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
  Object.assign(mapping, findAmountColumns(mapping, getCandidates(), rows));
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
