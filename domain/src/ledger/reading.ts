import type { DecimalSeparator } from '../money';
import type { CalendarDate } from '../records/types';

/** What a column can hold. A header that fits several fields goes to the earliest one. */
export const COLUMN_FIELDS = [
  'date',
  'postedDate',
  'payee',
  'payer',
  'amount',
  'debit',
  'credit',
  'direction',
  'fee',
  'currency',
  'account',
  'description',
  'category',
  'categoryCode',
  'dimension',
  'status',
  'balance',
  'externalId',
  'bankId',
] as const;

export type ColumnField = (typeof COLUMN_FIELDS)[number];

/** The zero-based column index of each field. */
export type ColumnMapping = Partial<Record<ColumnField, number | null>>;

export const DATE_ORDERS = ['month-first', 'day-first', 'year-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** With `standard`, a positive amount or a credit is an inflow. With `reversed`, it is an outflow. */
export const SIGN_CONVENTIONS = ['standard', 'reversed', 'reversed-for-cards'] as const;
export type SignConvention = (typeof SIGN_CONVENTIONS)[number];

/** Answers to the reader's questions, and changes to what it detected. */
export interface LedgerOptions {
  sheet?: string;
  /** Replaces the detected column of each listed field. Null leaves the field unread. */
  columns?: ColumnMapping;
  /** Decides only dates that have several readings. */
  dateOrder?: DateOrder;
  /** Decides only amounts that have two readings. */
  decimalSeparator?: DecimalSeparator;
  amountBasis?: 'net' | 'gross';
  /** What the minus signs mean in a debit or credit column that has only negative values. */
  minusSigns?: 'ignore' | 'reverse';
  /** What the rows are that have a total's label but match no sum. */
  possibleTotals?: 'transaction' | 'total';
  accounts?: string[];
  signConvention?: SignConvention;
  /** The accounts that `reversed-for-cards` reverses. */
  cardAccounts?: string[];
  repeatedRows?: 'keep' | 'skip';
  /** The account of the rows that name none. */
  accountName?: string;
  /** The currency of the rows that name none. */
  currency?: string;
}

/** The option that answers each kind of question. */
export const OPTION_BY_QUESTION_KIND = {
  sheet: 'sheet',
  noHeader: 'columns',
  columnMapping: 'columns',
  accountName: 'accountName',
  dateOrder: 'dateOrder',
  decimalSeparator: 'decimalSeparator',
  grossOrNet: 'amountBasis',
  negativeColumn: 'minusSigns',
  possibleTotal: 'possibleTotals',
  accountSelection: 'accounts',
  signConvention: 'signConvention',
  cardAccountSelection: 'cardAccounts',
  repeatedRowWithSameId: 'repeatedRows',
} as const satisfies Record<string, keyof LedgerOptions>;

export type QuestionKind = keyof typeof OPTION_BY_QUESTION_KIND;

export interface QuestionChoice {
  value: string;
  /** How the example reads with this choice. */
  date?: CalendarDate;
  amountCents?: number;
  /** The size of a sheet or account. */
  rowCount?: number;
}

export interface RowExample {
  /** As a spreadsheet numbers it. In an OFX file, the position of the transaction. */
  rowNumber: number;
  text: string;
}

export interface LedgerQuestion {
  kind: QuestionKind;
  /** True while neither the file nor an option decides. Nothing is imported while a question is open. */
  isOpen: boolean;
  choices: QuestionChoice[];
  /** The values that the reading used. In an open question they are a suggestion. */
  selectedValues: string[];
  example: RowExample | null;
}

export type RowErrorCause =
  | 'missingDate'
  | 'invalidDate'
  | 'missingAmount'
  | 'invalidAmount'
  | 'fractionalCents'
  | 'splitAmount'
  | 'unknownDirection'
  | 'invalidCurrency'
  | 'undecodableText'
  | 'externalIdTooLong'
  | 'externalIdRounded'
  | 'repeatedExternalId'
  | 'repeatedRow'
  | 'differentColumns'
  | 'balanceRow'
  | 'totalRow'
  | 'investmentRow'
  | 'pending'
  | 'failed';

/** A row that is left out. `text` is the value that caused it. */
export interface RowError extends RowExample {
  cause: RowErrorCause;
}

export interface LedgerColumn {
  /** Empty in a file without a header. */
  name: string;
  exampleText: string;
}

export interface LedgerTotals {
  rowCount: number;
  inflowCents: number;
  /** Negative or zero. */
  outflowCents: number;
  minDate: CalendarDate | null;
  maxDate: CalendarDate | null;
}
