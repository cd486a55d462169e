import { COLUMN_FIELDS, type ColumnField, type ColumnMapping } from './reading';

/** An amount comes from one column, or from debit and credit columns. */
const CONFLICTING_FIELDS: Partial<Record<ColumnField, ColumnField[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount'],
  credit: ['amount'],
};

/** Maps `field` to the column, and unmaps the fields that had that column or that conflict with `field`. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ColumnField,
  columnIndex: number | null,
): ColumnMapping {
  const result = { ...mapping };
  for (const otherField of columnIndex === null ? [] : COLUMN_FIELDS) {
    if (mapping[otherField] === columnIndex || CONFLICTING_FIELDS[field]?.includes(otherField)) {
      result[otherField] = null;
    }
  }
  return { ...result, [field]: columnIndex };
}
