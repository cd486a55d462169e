import { COLUMN_FIELDS, type ColumnMapping } from '@footing/domain/ledger/reading';
import { getCell, hasAmount, isMapped } from './cells';
import type { Row, Table } from './types';

/** An apostrophe that does not open a quoted text. */
const MARKER_PATTERN = /^'(?!.*'$)\s*/;

function isMarkedColumn(rows: Row[], columnIndex: number, mapping: ColumnMapping): boolean {
  const hasValue = (row: Row): boolean => getCell(row, columnIndex) !== '' && hasAmount(row, mapping);
  const hasMarker = (row: Row): boolean => MARKER_PATTERN.test(String(getCell(row, columnIndex)));
  return rows.every(row => !hasValue(row) || hasMarker(row)) && rows.some(hasValue);
}

/** NatWest starts every cell of a text column with an apostrophe, to keep a spreadsheet from converting it. */
export function removeTextMarkers(table: Table, mapping: ColumnMapping): Table {
  // Stored ids depend on the exact text of an id column, and importing an export must change nothing.
  const fields = isMapped(mapping.externalId) ? [] : COLUMN_FIELDS.filter(field => field !== 'bankId');
  const markedIndexes = fields
    .map(field => mapping[field])
    .filter(index => isMapped(index) && isMarkedColumn(table.rows, index, mapping));
  if (markedIndexes.length === 0) {
    return table;
  }
  const rows = table.rows.map(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.map((cell, index) =>
      markedIndexes.includes(index) ? String(cell).replace(MARKER_PATTERN, '') : cell,
    ),
  }));
  return { ...table, rows };
}
