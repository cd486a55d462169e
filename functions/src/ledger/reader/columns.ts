import type { ColumnMapping } from '@footing/domain/ledger/reading';
import { isMajority, isMapped, sampleColumn } from './cells';
import type { Cell, Table } from './types';
import { getTypeDirection, isReversalType } from './vocabulary';

export interface SampledColumn {
  index: number;
  name: string;
  /** The first non-empty cells. */
  cells: Cell[];
}

export function sampleColumns({ header, rows }: Table): SampledColumn[] {
  const columnCount = header?.length ?? rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    name: header?.[index] ?? '',
    cells: sampleColumn(rows, index),
  }));
}

export function hasAmountColumn({ amount, debit, credit }: ColumnMapping): boolean {
  return [amount, debit, credit].some(isMapped);
}

/** Whether exactly one of the two is mapped. */
export function lacksDebitOrCredit({ debit, credit }: ColumnMapping): boolean {
  return isMapped(debit) !== isMapped(credit);
}

export function isMappingComplete(mapping: ColumnMapping): boolean {
  return isMapped(mapping.date) && hasAmountColumn(mapping);
}

export function getUnmappedColumns(columns: SampledColumn[], mapping: ColumnMapping): SampledColumn[] {
  const mappedIndexes = Object.values(mapping);
  return columns.filter(column => !mappedIndexes.includes(column.index));
}

export function isDirectionColumn({ cells }: SampledColumn): boolean {
  const hasDirection = (cell: Cell): boolean => getTypeDirection(cell) !== 0;
  return isMajority(cells, cell => hasDirection(cell) || isReversalType(cell)) && cells.some(hasDirection);
}
