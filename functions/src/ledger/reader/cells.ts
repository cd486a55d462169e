import type { ColumnMapping, RowError, RowErrorCause, RowExample } from '@footing/domain/ledger/reading';
import { unescapeFormula } from '../spreadsheetText';
import type { Cell, Row } from './types';

/** Longer than any stored field. Cutting cells here bounds the time that patterns take on them. */
export const MAX_CELL_LENGTH = 4000;
const MAX_EXAMPLE_LENGTH = 120;
const SAMPLE_CELL_COUNT = 200;
/** A single space does not match, so that clean text is not copied. */
const IRREGULAR_SPACING_PATTERN = /[\s\p{Cc}]{2,}|(?! )[\s\p{Cc}]/gu;

export type ColumnIndex = number | null | undefined;

export function isMapped(columnIndex: ColumnIndex): columnIndex is number {
  return typeof columnIndex === 'number';
}

export function getCell(row: Row, columnIndex: ColumnIndex): Cell {
  return isMapped(columnIndex) ? (row.cells[columnIndex] ?? '') : '';
}

export function getText(row: Row, columnIndex: ColumnIndex): string {
  return unescapeFormula(String(getCell(row, columnIndex)));
}

export function getFilledCells(row: Row): Cell[] {
  return row.cells.filter(cell => cell !== '');
}

export function hasDigit(cell: Cell): boolean {
  return typeof cell === 'number' || /\p{Nd}/u.test(cell);
}

export function hasAmount(row: Row, { amount, debit, credit }: ColumnMapping): boolean {
  return [amount, debit, credit].some(columnIndex => hasDigit(getCell(row, columnIndex)));
}

/** Returns the column's first non-empty cells. */
export function sampleColumn(rows: Row[], columnIndex: ColumnIndex): Cell[] {
  const cells: Cell[] = [];
  for (const row of rows) {
    const cell = getCell(row, columnIndex);
    if (cell !== '' && cells.push(cell) === SAMPLE_CELL_COUNT) {
      break;
    }
  }
  return cells;
}

export function isMajority<Value>(values: Value[], predicate: (value: Value) => boolean): boolean {
  return values.filter(value => predicate(value)).length > values.length / 2;
}

/** Composes accents, and replaces each run of white space and control characters with one space. */
export function cleanText(text: string): string {
  return text.normalize('NFC').replace(IRREGULAR_SPACING_PATTERN, ' ').trim();
}

/** Returns lower-case words without accents or punctuation, for comparison. */
export function toKeywords(cell: Cell): string {
  return String(cell)
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Never splits a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : text
        .slice(0, maxLength)
        .replace(/[\ud800-\udbff]$/, '')
        .trimEnd();
}

/** Returns one short line of text for display. */
export function formatCells(cells: Cell[]): string {
  return truncateText(cleanText(cells.filter(cell => cell !== '').join(' · ')), MAX_EXAMPLE_LENGTH);
}

export function buildExample(row: Row, cells: Cell[] = row.cells): RowExample {
  return { rowNumber: row.rowNumber, text: formatCells(cells) };
}

export function buildRowError(
  { rowNumber }: Pick<Row, 'rowNumber'>,
  cause: RowErrorCause,
  ...cells: Cell[]
): RowError {
  return { rowNumber, cause, text: formatCells(cells) };
}
