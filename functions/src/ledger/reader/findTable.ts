import { requireLedgerRowCount } from '@footing/domain/ledger/limits';
import { formatCells, getFilledCells } from './cells';
import { isKnownHeaderRow } from './headerNames';
import { isAmountCell } from './parseAmountCell';
import { isDateCell } from './parseDate';
import type { Row, Table } from './types';

/** The header or the first transaction is among this many non-empty rows. */
export const MAX_LEADING_ROW_COUNT = 100;

/** Whether the row has a date and, in another cell, an amount. */
export function hasDateAndAmount({ cells }: Pick<Row, 'cells'>): boolean {
  const dateIndex = cells.findIndex(isDateCell);
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && isAmountCell(cell));
}

function hasOnlyLabels(row: Row): boolean {
  return !row.cells.some(cell => isDateCell(cell) || isAmountCell(cell));
}

/** In an unknown language, the header is the widest row of labels above the first transaction. */
function findUnknownHeader(rowsAboveData: Row[]): Row | undefined {
  return rowsAboveData
    .filter(hasOnlyLabels)
    .sort((first, second) => getFilledCells(first).length - getFilledCells(second).length)
    .at(-1);
}

function buildTable(rows: Row[], headerRow: Row | undefined): Table | null {
  const dataRows = headerRow ? rows.slice(rows.indexOf(headerRow) + 1) : rows;
  requireLedgerRowCount(dataRows.length);
  const header = headerRow?.cells.map(cell => formatCells([cell])) ?? null;
  return dataRows.length > 0 ? { format: 'spreadsheet', header, rows: dataRows } : null;
}

/** Separates the table from the titles above it. Returns null when `rows` hold no table of transactions. */
export function findTable(rows: Row[]): Table | null {
  const leadingRows = rows.slice(0, MAX_LEADING_ROW_COUNT);
  const knownHeaderRow = leadingRows.find(row => isKnownHeaderRow(row) && !hasDateAndAmount(row));
  if (knownHeaderRow) {
    return buildTable(rows, knownHeaderRow);
  }
  const firstDataRow = leadingRows.find(hasDateAndAmount);
  if (!firstDataRow) {
    return null;
  }
  // A title has one cell, or a label and a value.
  const minCellCount = Math.min(getFilledCells(firstDataRow).length, 3);
  const tableRows = rows.slice(rows.findIndex(row => getFilledCells(row).length >= minCellCount));
  return buildTable(tableRows, findUnknownHeader(tableRows.slice(0, tableRows.indexOf(firstDataRow))));
}
