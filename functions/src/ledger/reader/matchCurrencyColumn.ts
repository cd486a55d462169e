import type { ColumnMapping } from '@footing/domain/ledger/reading';
import type { SampledColumn } from './columns';
import { getHeaderKey } from './headerNames';
import { findCurrency } from './parseAmountCell';

const FOREIGN_AMOUNT_KEY_PATTERN = /^(foreign|original)amount$/;

/** `Billing Amount` is in the `Billing Currency`, and `Debit (USD)` in dollars, whatever `Currency` holds. */
export function matchCurrencyColumn(mapping: ColumnMapping, columns: SampledColumn[]): ColumnMapping {
  const amountIndex = mapping.amount ?? mapping.debit ?? mapping.credit;
  const amountName = columns.find(({ index }) => index === amountIndex)?.name ?? '';
  if (findCurrency(amountName)) {
    return { ...mapping, currency: null };
  }
  const [, prefix] = /^(.+)amount$/.exec(getHeaderKey(amountName)) ?? [];
  const pairedColumn = prefix && columns.find(({ name }) => getHeaderKey(name) === `${prefix}currency`);
  return pairedColumn ? { ...mapping, currency: pairedColumn.index } : mapping;
}

/** A file's only currency column can be that of a foreign amount, unless the domestic rows have its value too. */
export function unmapForeignCurrency(mapping: ColumnMapping, columns: SampledColumn[]): ColumnMapping {
  const foreignColumn = columns.find(({ name }) => FOREIGN_AMOUNT_KEY_PATTERN.test(getHeaderKey(name)));
  const [currencyColumn, otherColumn] = columns.filter(({ name }) => getHeaderKey(name).includes('currency'));
  if (!foreignColumn || !currencyColumn || otherColumn || currencyColumn.index !== mapping.currency) {
    return mapping;
  }
  const { cells } = currencyColumn;
  const isAccountCurrency = new Set(cells).size === 1 && cells.length > foreignColumn.cells.length;
  return isAccountCurrency ? mapping : { ...mapping, currency: null };
}
