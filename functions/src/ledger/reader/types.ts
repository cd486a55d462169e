import type { DateOrder, LedgerQuestion, RowError } from '@footing/domain/ledger/reading';
import type { CalendarDate } from '@footing/domain/records/types';

/** Trimmed text, or a workbook's numeric value. */
export type Cell = string | number;

export interface Row {
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Without the empty rows. */
  rows: Row[];
}

export interface Table {
  format: 'spreadsheet' | 'ofx';
  header: string[] | null;
  /** The rows below the header. */
  rows: Row[];
  /** The file's records that do not fit the table. */
  rowErrors?: RowError[];
}

/** The date that a text denotes in each order; null where it denotes none. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

/** A row that is meant as a transaction, whether or not it can be read. */
export interface Line extends Row {
  /** The first row of the line's journal entry, which holds the date and payee. Elsewhere, the row itself. */
  entryRow: Row;
  dateReadings: DateReadings | null;
  /** Empty when the file names none. */
  account: string;
  status: string;
}

export interface ParsedLine extends Omit<Line, 'dateReadings' | 'status'> {
  date: CalendarDate;
  /** Before the sign convention is applied: a credit is positive. */
  amountCents: number;
}

/**
 * `signed` has a format that defines its signs: OFX, or records with an `externalId`. `statement` is any other
 * file of a bank. `doubleEntry` lists both sides of each transaction; `ledgerReport` is any other ledger file.
 */
export type FileSource = 'signed' | 'statement' | 'doubleEntry' | 'ledgerReport';

export interface LedgerRow {
  rowNumber: number;
  externalId: string;
  date: CalendarDate;
  payee: string;
  amountCents: number;
  /** Null when neither the file nor an option names one. */
  currency: string | null;
  account: string;
  description: string;
  category: string;
  categoryCode: string;
  dimension: string;
  bankId: string;
}

/** How a part of the file is read, with the question that can change it. */
export interface Decision<Value> {
  value: Value;
  question: LedgerQuestion | null;
}
