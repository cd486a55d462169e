import { assignColumn } from '@footing/domain/ledger/assignColumn';
import { COLUMN_FIELDS, type ColumnField, type ColumnMapping } from '@footing/domain/ledger/reading';
import { buildExample, isMajority, isMapped } from './cells';
import { getUnmappedColumns, isMappingComplete, lacksDebitOrCredit, type SampledColumn } from './columns';
import { completeByContent } from './completeByContent';
import { hasDateAndAmount } from './findTable';
import { getHeaderKey, getHeaderRank } from './headerNames';
import { mapByHeader } from './mapByHeader';
import { matchCurrencyColumn, unmapForeignCurrency } from './matchCurrencyColumn';
import { isDateCell } from './parseDate';
import type { Decision, Table } from './types';
import { unmapOffsetAccounts } from './unmapOffsetAccounts';
import { isDebitOrCredit } from './vocabulary';

/** True for a file with, say, both `Amount (EUR)` and `Amount (USD)`. */
function hasConflictingColumn(columns: SampledColumn[], mapping: ColumnMapping, field: ColumnField): boolean {
  const mappedColumn = columns.find(column => column.index === mapping[field]);
  return columns.some(
    column =>
      mappedColumn &&
      column.cells.length > 0 &&
      getHeaderKey(column.name) === getHeaderKey(mappedColumn.name) &&
      column.cells.join() !== mappedColumn.cells.join(),
  );
}

/** True when the date is a posted date, and a column with an unknown header may hold the transaction date. */
function hasUnknownDateColumn(columns: SampledColumn[], mapping: ColumnMapping): boolean {
  const dateColumn = columns.find(column => column.index === mapping.date);
  if (!dateColumn || getHeaderRank(dateColumn.name, 'postedDate') < 0) {
    return false;
  }
  return getUnmappedColumns(columns, mapping).some(
    ({ name, cells }) =>
      getHeaderRank(name, 'date') < 0 &&
      isMajority(cells, isDateCell) &&
      cells.join() !== dateColumn.cells.join(),
  );
}

/** Under an unknown header, a word such as "IN" or "Fee" can be a country or a tag instead of a direction. */
function hasUnknownDirectionColumn(columns: SampledColumn[], mapping: ColumnMapping): boolean {
  return columns.some(
    ({ index, name, cells }) =>
      index === mapping.direction && getHeaderRank(name, 'direction') < 0 && !cells.every(isDebitOrCredit),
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

/** Maps columns by their headers. A main column that only the content decides needs confirming. */
export function mapColumns(
  table: Table,
  columns: SampledColumn[],
  overrides: ColumnMapping | undefined,
): Decision<ColumnMapping> {
  const headerMapping = matchCurrencyColumn(mapByHeader(columns), columns);
  const contentMapping = unmapOffsetAccounts(table, completeByContent(headerMapping, columns, table.rows));
  const detectedMapping = unmapForeignCurrency(contentMapping, columns);
  const isCertain =
    isMappingComplete(headerMapping) &&
    !lacksDebitOrCredit(headerMapping) &&
    isMapped(headerMapping.payee) &&
    detectedMapping.account === headerMapping.account &&
    detectedMapping.currency === headerMapping.currency &&
    !hasUnknownDateColumn(columns, detectedMapping) &&
    !hasUnknownDirectionColumn(columns, detectedMapping) &&
    !hasConflictingColumn(columns, headerMapping, 'date') &&
    !hasConflictingColumn(columns, headerMapping, 'amount');
  const mapping = applyOverrides(detectedMapping, overrides ?? {}, columns.length);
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
