import readWorkbook from 'read-excel-file/node';
import { MAX_LEDGER_COLUMN_COUNT } from '@footing/domain/ledger/limits';
import { MAX_CELL_LENGTH } from './cells';
import { requireWorkbookSize } from './requireWorkbookSize';
import type { Cell, Sheet } from './types';

function toCell(value: unknown): Cell {
  if (value instanceof Date) {
    // The parser returns the written day and time as UTC.
    return value.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '';
  }
  return typeof value === 'number' ? value : String(value ?? '').slice(0, MAX_CELL_LENGTH);
}

export async function readWorkbookSheets(bytes: Buffer): Promise<Sheet[]> {
  requireWorkbookSize(bytes);
  const sheets = await readWorkbook(bytes);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.flatMap((values, index) => {
      const cells = values.slice(0, MAX_LEDGER_COLUMN_COUNT).map(toCell);
      return cells.some(cell => cell !== '') ? { rowNumber: index + 1, cells } : [];
    }),
  }));
}
