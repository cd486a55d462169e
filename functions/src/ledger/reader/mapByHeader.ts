import { COLUMN_FIELDS, type ColumnField, type ColumnMapping } from '@footing/domain/ledger/reading';
import { hasDigit, isMajority, isMapped, toKeywords, type ColumnIndex } from './cells';
import { getUnmappedColumns, isDirectionColumn, type SampledColumn } from './columns';
import {
  DEBIT_CREDIT_KEY_PAIRS,
  getHeaderKey,
  getHeaderRank,
  isCounterpartyHeader,
  JOURNAL_ACCOUNT_KEYS,
} from './headerNames';
import type { Cell } from './types';
import { isDebitOrCredit } from './vocabulary';

/** The mapping is remembered, and a column that is empty in this file can be filled in the next. */
const FIELDS_ALLOWED_EMPTY: ColumnField[] = [
  'payee',
  'payer',
  'debit',
  'credit',
  'currency',
  'description',
  'category',
  'categoryCode',
  'dimension',
  'status',
];

function canHoldField(column: SampledColumn, field: ColumnField): boolean {
  switch (field) {
    case 'direction':
      return isDirectionColumn(column) || column.cells.some(isDebitOrCredit);
    case 'date':
      // "Transaction Time" holds a timestamp in one bank's file, and only a time of day in another's.
      return (
        column.cells.length > 0 && !isMajority(column.cells, cell => /^\d{1,2}:\d{2}/.test(String(cell)))
      );
    case 'description':
      // Chase's "Details" column holds only DEBIT or CREDIT.
      return column.cells.length > 0 && !isMajority(column.cells, isDebitOrCredit);
    case 'bankId':
      // A row counter starts again in every export, so it identifies nothing.
      return column.cells.length > 0 && !column.cells.every((cell, index) => Number(cell) === index + 1);
    default:
      return column.cells.length > 0;
  }
}

/** Monzo repeats each outflow, with its minus sign, in a debit column. */
function isCopyOfAmounts(debitCells: Cell[], amountCells: Cell[]): boolean {
  return (
    debitCells.every(cell => String(cell).includes('-')) &&
    debitCells.some(cell => amountCells.includes(cell))
  );
}

/** A file can have both kinds of amount columns, or a net amount beside its fee. Only one source is read. */
function removeRedundantAmounts(mapping: ColumnMapping, columns: SampledColumn[]): ColumnMapping {
  const { amount, debit, credit } = mapping;
  const getCells = (index: ColumnIndex): Cell[] => (isMapped(index) && columns[index]?.cells) || [];
  const hasDebitAndCredit =
    isMapped(debit) &&
    isMapped(credit) &&
    [debit, credit].some(index => getCells(index).some(hasDigit)) &&
    !isCopyOfAmounts(getCells(debit), getCells(amount));
  if (hasDebitAndCredit || !isMapped(amount)) {
    return { ...mapping, amount: null, fee: null };
  }
  const isNetAmount = toKeywords(columns[amount]?.name ?? '').startsWith('net');
  return { ...mapping, debit: null, credit: null, fee: isNetAmount ? null : mapping.fee };
}

function findDebitCreditPair(columns: SampledColumn[]): ColumnMapping {
  const keys = columns.map(column => getHeaderKey(column.name));
  const pair = DEBIT_CREDIT_KEY_PAIRS.find(pairKeys => pairKeys.every(key => keys.includes(key)));
  return pair ? { debit: keys.indexOf(pair[0]), credit: keys.indexOf(pair[1]) } : {};
}

/** A processor charges its fee in the currency that it converts the payment to. */
function findConvertedColumns(columns: SampledColumn[]): ColumnMapping {
  const [amount, currency] = ['convertedamount', 'convertedcurrency'].map(key =>
    columns.find(({ name, cells }) => getHeaderKey(name) === key && cells.length > 0),
  );
  return amount && currency ? { amount: amount.index, currency: currency.index } : {};
}

/** A plain "Name" beside a counterparty's name is the account holder. */
function omitHolderColumn(columns: SampledColumn[]): SampledColumn[] {
  return columns.some(({ name }) => isCounterpartyHeader(name))
    ? columns.filter(({ name }) => !['name', 'naam'].includes(getHeaderKey(name)))
    : columns;
}

export function mapByHeader(columns: SampledColumn[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const field of COLUMN_FIELDS) {
    const candidates = getUnmappedColumns(omitHolderColumn(columns), mapping)
      .filter(column => getHeaderRank(column.name, field) >= 0)
      .sort((first, second) => getHeaderRank(first.name, field) - getHeaderRank(second.name, field));
    const column =
      candidates.find(candidate => canHoldField(candidate, field)) ??
      (FIELDS_ALLOWED_EMPTY.includes(field) ? candidates.find(({ cells }) => cells.length === 0) : undefined);
    mapping[field] = column?.index ?? null;
  }
  // A report with balances names its accounts in its headings, and stored ids depend on those names.
  if (!isMapped(mapping.balance)) {
    mapping.account ??=
      columns.find(({ name }) => JOURNAL_ACCOUNT_KEYS.includes(getHeaderKey(name)))?.index ?? null;
  }
  const pair = isMapped(mapping.amount) ? {} : findDebitCreditPair(columns);
  const convertedColumns = isMapped(mapping.fee) ? findConvertedColumns(columns) : {};
  return removeRedundantAmounts({ ...mapping, ...pair, ...convertedColumns }, columns);
}
