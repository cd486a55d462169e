import type { ColumnMapping } from '@footing/domain/ledger/reading';
import { getCell, isMajority, isMapped, type ColumnIndex } from './cells';
import { hasAmountColumn, lacksDebitOrCredit, type SampledColumn } from './columns';
import { isAmountCell, isDash } from './parseAmountCell';
import { parseDate } from './parseDate';
import type { Row } from './types';

const SAMPLE_ROW_COUNT = 1000;

function isNumericColumn({ cells }: SampledColumn): boolean {
  const valueCells = cells.filter(cell => !isDash(cell));
  return isMajority(valueCells, isAmountCell);
}

function hasMatch({ cells }: SampledColumn, pattern: RegExp): boolean {
  return cells.some(cell => pattern.test(String(cell)));
}

function hasNonZeroValue(row: Row, columnIndex: ColumnIndex): boolean {
  return /[1-9]/.test(String(getCell(row, columnIndex)));
}

function hasValues(rows: Row[], columnIndex: ColumnIndex): boolean {
  return rows.some(row => hasNonZeroValue(row, columnIndex));
}

/** Finds an adjacent column that never has a value in the same row as `columnIndex`, preferably one with values. */
function findComplementIndex(columnIndex: ColumnIndex, columns: SampledColumn[], rows: Row[]): number | null {
  const filledRows = rows.filter(row => hasNonZeroValue(row, columnIndex));
  const indexes = columns
    .map(column => column.index)
    .filter(index => index - 1 === columnIndex || index + 1 === columnIndex)
    .filter(index => !hasValues(filledRows, index));
  return indexes.find(index => hasValues(rows, index)) ?? indexes.at(-1) ?? null;
}

/** Finds the amount, debit or credit columns that `mapping` lacks by the content of `unmappedColumns`. */
export function findAmountColumns(
  mapping: ColumnMapping,
  unmappedColumns: SampledColumn[],
  rows: Row[],
): ColumnMapping {
  if (hasAmountColumn(mapping) && !lacksDebitOrCredit(mapping)) {
    return {};
  }
  const numericColumns = unmappedColumns.filter(isNumericColumn);
  // Check and account numbers have no decimals.
  const decimalColumns = numericColumns.filter(column => hasMatch(column, /[.,]\d{1,2}(?!\d)/));
  const rankedColumns = [...new Set([...decimalColumns, ...numericColumns])];
  const datedRows = rows.slice(0, SAMPLE_ROW_COUNT).filter(row => parseDate(getCell(row, mapping.date)));
  if (lacksDebitOrCredit(mapping)) {
    const missingIndex = findComplementIndex(mapping.debit ?? mapping.credit, rankedColumns, datedRows);
    return { debit: mapping.debit ?? missingIndex, credit: mapping.credit ?? missingIndex };
  }
  const candidates = decimalColumns.length > 0 ? decimalColumns : numericColumns;
  for (const { index } of candidates) {
    const complementIndex = findComplementIndex(index, rankedColumns, datedRows);
    if (isMapped(complementIndex) && hasValues(datedRows, index) && hasValues(datedRows, complementIndex)) {
      // Most banks put the debit first.
      return { debit: Math.min(index, complementIndex), credit: Math.max(index, complementIndex) };
    }
  }
  // A balance is rarely negative.
  const amountColumn = candidates.find(column => hasMatch(column, /[-(]/)) ?? candidates[0];
  return { amount: amountColumn?.index ?? null };
}
