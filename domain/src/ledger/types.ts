import type { CalendarDate, CompanyRecord, EpochMs } from '../records/types';
import type { ImportOutcome } from '../transactions/importRows';
import type { ImportCounts, LedgerFields } from '../transactions/types';
import type {
  ColumnMapping,
  DateOrder,
  LedgerColumn,
  LedgerOptions,
  LedgerQuestion,
  LedgerTotals,
  RowError,
} from './reading';

export interface PreviewRow extends LedgerFields {
  rowNumber: number;
  externalId: string;
  outcome: ImportOutcome;
}

/** A stored transaction within the file's accounts and dates that the file lacks. */
export interface MissingRow extends LedgerFields {
  transactionId: string;
  /** Whether a member has edited, flagged or linked it. */
  hasActivity: boolean;
  /** The file's most similar new rows, best first. */
  candidates: PreviewRow[];
}

/** Moves a stored transaction's answers, history and receipts to the new row with `externalId`. */
export interface Replacement {
  transactionId: string;
  externalId: string;
}

export interface CurrencyTotals extends LedgerTotals {
  currency: string;
}

/** The arrays of rows are truncated; the counts are not. */
export interface LedgerPreview extends ImportCounts, Pick<LedgerTotals, 'rowCount' | 'minDate' | 'maxDate'> {
  /** The request's options together with the remembered ones. Importing with them gives these rows. */
  options: LedgerOptions;
  isMappingRemembered: boolean;
  columns: LedgerColumn[];
  mapping: ColumnMapping;
  /** Null when the dates read the same in every order. */
  dateOrder: DateOrder | null;
  questions: LedgerQuestion[];
  accounts: string[];
  totals: CurrencyTotals[];
  rows: PreviewRow[];
  rowErrorCount: number;
  rowErrors: RowError[];
  missingRowCount: number;
  missingRows: MissingRow[];
  /** Categories and dimensions of new rows that the company's lists lack. */
  unmatchedNames: string[];
}

export type LedgerImportStatus = 'importing' | 'completed' | 'undoing' | 'undone';

export interface LedgerImport extends CompanyRecord, ImportCounts {
  fileName: string;
  status: LedgerImportStatus;
  batchCount: number;
  completedBatchCount: number;
  /** Rows that replace a stored transaction. `createdCount` excludes them. */
  replacedCount: number;
  rowErrorCount: number;
  /** Transactions that the undo removed. */
  removedCount: number;
  /** Transactions that the undo left, because a member had edited, flagged or linked them. */
  remainingCount: number;
  createdBy: string;
  createdAt: EpochMs;
}

/** `month` is `YYYY-MM`. */
export interface MonthPeriod {
  type: 'month';
  month: string;
}

export type TransactionExportScope = MonthPeriod | { type: 'all' } | { type: 'changed' };

export type DocumentExportPeriod = MonthPeriod | { type: 'taxYear'; taxYear: number };

/** The sort keys of the last transaction of a page. */
export interface ExportCursor {
  id: string;
  date: CalendarDate | null;
  updatedAt: EpochMs;
  /** When the first page was read. */
  startedAt: EpochMs;
}

export interface LastExport {
  /** Every change committed up to this time was in the export. */
  startedAt: EpochMs;
  exportedBy: string;
}
