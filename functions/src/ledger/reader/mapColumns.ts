import { assignColumn } from '@footing/domain/ledger/assignColumn';
import { COLUMN_FIELDS, type ColumnField, type ColumnMapping } from '@footing/domain/ledger/reading';
import { buildExample, hasDigit, isMajority, isMapped, sampleColumn, toKeywords } from './cells';
import { hasDateAndAmount } from './findTable';
import { getHeaderRank } from './headerNames';
import { isAmountCell } from './parseAmountCell';
import { isDateCell } from './parseDate';
import type { Cell, Decision, Table } from './types';
import { getTypeDirection, isDebitOrCredit } from './vocabulary';

export interface SampledColumn {
  index: number;
  name: string;
  /** The first non-empty cells. */
  cells: Cell[];
}

/** A statement can have only debits, only credits, or no names. */
const FIELDS_ALLOWED_EMPTY: ColumnField[] = ['payee', 'debit', 'credit'];

export function sampleColumns({ header, rows }: Table): SampledColumn[] {
  const columnCount = header?.length ?? rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    name: header?.[index] ?? '',
    cells: sampleColumn(rows, index),
  }));
}

function hasAmountColumn({ amount, debit, credit }: ColumnMapping): boolean {
  return [amount, debit, credit].some(isMapped);
}

export function isMappingComplete(mapping: ColumnMapping): boolean {
  return isMapped(mapping.date) && hasAmountColumn(mapping);
}

function getUnmappedColumns(columns: SampledColumn[], mapping: ColumnMapping): SampledColumn[] {
  const mappedIndexes = Object.values(mapping);
  return columns.filter(column => !mappedIndexes.includes(column.index));
}

function isDirectionColumn({ cells }: SampledColumn): boolean {
  return isMajority(cells, cell => getTypeDirection(cell) !== 0);
}

function canHoldField(column: SampledColumn, field: ColumnField): boolean {
  switch (field) {
    case 'direction':
      return isDirectionColumn(column) || column.cells.some(isDebitOrCredit);
    case 'bankId':
      // A row counter starts again in every export, so it identifies nothing.
      return column.cells.length > 0 && !column.cells.every((cell, index) => Number(cell) === index + 1);
    default:
      return column.cells.length > 0;
  }
}

/** A file can have both kinds of amount columns, or a net amount beside its fee. Only one source is read. */
function removeRedundantAmounts(mapping: ColumnMapping, columns: SampledColumn[]): ColumnMapping {
  const { amount, debit, credit } = mapping;
  const hasDebitAndCredit =
    isMapped(debit) &&
    isMapped(credit) &&
    [debit, credit].some(index => columns[index]?.cells.some(hasDigit));
  if (hasDebitAndCredit || !isMapped(amount)) {
    return { ...mapping, amount: null, fee: null };
  }
  const isNetAmount = toKeywords(columns[amount]?.name ?? '').startsWith('net');
  return { ...mapping, debit: null, credit: null, fee: isNetAmount ? null : mapping.fee };
}

function mapByHeader(columns: SampledColumn[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const field of COLUMN_FIELDS) {
    const candidates = getUnmappedColumns(columns, mapping)
      .filter(column => getHeaderRank(column.name, field) >= 0)
      .sort((first, second) => getHeaderRank(first.name, field) - getHeaderRank(second.name, field));
    const column =
      candidates.find(candidate => canHoldField(candidate, field)) ??
      (FIELDS_ALLOWED_EMPTY.includes(field) ? candidates[0] : undefined);
    mapping[field] = column?.index ?? null;
  }
  return removeRedundantAmounts(mapping, columns);
}

function findAmountColumn(columns: SampledColumn[]): SampledColumn | undefined {
  const numericColumns = columns.filter(({ cells }) => isMajority(cells, isAmountCell));
  const hasMatch = ({ cells }: SampledColumn, pattern: RegExp): boolean =>
    cells.some(cell => pattern.test(String(cell)));
  // Check and account numbers have no decimals, and a balance is rarely negative.
  const decimalColumns = numericColumns.filter(column => hasMatch(column, /[.,]\d{1,2}(?!\d)/));
  const candidates = decimalColumns.length > 0 ? decimalColumns : numericColumns;
  return candidates.find(column => hasMatch(column, /[-(]/)) ?? candidates[0];
}

/** The payee is the column with the most distinct text. */
function findPayeeColumn(columns: SampledColumn[]): SampledColumn | undefined {
  const letterCounts = columns.map(({ cells }) => [...new Set(cells)].join('').replace(/\P{L}/gu, '').length);
  const maxLetterCount = Math.max(...letterCounts);
  return maxLetterCount > 0 ? columns[letterCounts.indexOf(maxLetterCount)] : undefined;
}

function completeByContent(headerMapping: ColumnMapping, columns: SampledColumn[]): ColumnMapping {
  const mapping = { ...headerMapping };
  const getCandidates = (): SampledColumn[] => getUnmappedColumns(columns, mapping);
  mapping.date ??= getCandidates().find(({ cells }) => isMajority(cells, isDateCell))?.index ?? null;
  if (!hasAmountColumn(mapping)) {
    mapping.amount = findAmountColumn(getCandidates())?.index ?? null;
  }
  mapping.payee ??= findPayeeColumn(getCandidates())?.index ?? null;
  const hasOnlySingleWords = ({ cells }: SampledColumn): boolean =>
    cells.every(cell => !toKeywords(cell).includes(' '));
  mapping.direction ??= getCandidates().filter(hasOnlySingleWords).find(isDirectionColumn)?.index ?? null;
  return mapping;
}

/** True for a file with, say, both `Amount (EUR)` and `Amount (USD)`. */
function hasRivalColumn(columns: SampledColumn[], mapping: ColumnMapping, field: ColumnField): boolean {
  const mappedColumn = columns.find(column => column.index === mapping[field]);
  return columns.some(
    column =>
      mappedColumn &&
      column.cells.length > 0 &&
      getHeaderRank(column.name, field) === getHeaderRank(mappedColumn.name, field) &&
      column.cells.join() !== mappedColumn.cells.join(),
  );
}

function applyOverrides(
  mapping: ColumnMapping,
  overrides: ColumnMapping,
  columnCount: number,
): ColumnMapping {
  return COLUMN_FIELDS.reduce((result, field) => {
    const index = overrides[field];
    if (index === undefined) {
      return result;
    }
    return assignColumn(result, field, index !== null && index < columnCount ? index : null);
  }, mapping);
}

/** Maps columns by their headers. A date, payee or amount that only the content suggests needs confirming. */
export function mapColumns(
  table: Table,
  columns: SampledColumn[],
  overrides: ColumnMapping | undefined,
): Decision<ColumnMapping> {
  const headerMapping = mapByHeader(columns);
  const isCertain =
    isMappingComplete(headerMapping) &&
    isMapped(headerMapping.payee) &&
    !hasRivalColumn(columns, headerMapping, 'date') &&
    !hasRivalColumn(columns, headerMapping, 'amount');
  const mapping = applyOverrides(completeByContent(headerMapping, columns), overrides ?? {}, columns.length);
  if (isMappingComplete(mapping) && (isCertain || overrides)) {
    return { value: mapping, question: null };
  }
  const exampleRow = table.rows.find(hasDateAndAmount) ?? table.rows[0];
  return {
    value: mapping,
    question: {
      kind: table.header ? 'columnMapping' : 'noHeader',
      isOpen: true,
      choices: [],
      selectedValues: [],
      example: exampleRow ? buildExample(exampleRow) : null,
    },
  };
}
