import type { EpochMs } from '../records/types';
import type { LedgerOptions } from './reading';
import type {
  DocumentExportPeriod,
  ExportCursor,
  LastExport,
  LedgerImport,
  LedgerPreview,
  Replacement,
  TransactionExportScope,
} from './types';

export interface LedgerFileRequest {
  companyId: string;
  fileBase64: string;
  options: LedgerOptions;
}

export interface LedgerImportKey {
  companyId: string;
  /** Chosen by the phone, so that a repeated request refers to the same import. */
  importId: string;
}

export interface LedgerCallables {
  previewLedgerImport: { request: LedgerFileRequest; response: LedgerPreview };
  /** Stores the rows to write as batches. It changes no transaction. */
  startLedgerImport: {
    request: LedgerFileRequest & LedgerImportKey & { fileName: string; replacements: Replacement[] };
    response: LedgerImport;
  };
  /** Writes the next batch. The phone repeats it while the status is `importing`. */
  importLedgerBatch: { request: LedgerImportKey; response: LedgerImport };
  /** Undoes the next batch. The phone repeats it while the status is `undoing`. */
  undoLedgerImport: { request: LedgerImportKey; response: LedgerImport };
  getLedgerHistory: {
    request: { companyId: string };
    response: { imports: LedgerImport[]; lastExport: LastExport | null };
  };
  /** Returns one page. The pages' `csvText` values concatenate to the file. */
  exportTransactions: {
    request: { companyId: string; scope: TransactionExportScope; cursor: ExportCursor | null };
    response: { csvText: string; rowCount: number; startedAt: EpochMs; nextCursor: ExportCursor | null };
  };
  /** Makes the export that began at `startedAt` the last export. */
  confirmLedgerExport: { request: { companyId: string; startedAt: EpochMs }; response: LastExport };
  exportDocuments: {
    request: { companyId: string; period: DocumentExportPeriod };
    response: { url: string; documentCount: number };
  };
}

export type LedgerErrorCode =
  | 'ledger-file-too-large'
  | 'ledger-too-many-rows'
  | 'ledger-workbook-too-large'
  | 'ledger-legacy-workbook'
  | 'ledger-unreadable'
  | 'ledger-unclosed-quote'
  | 'ledger-no-transactions'
  | 'ledger-questions-open'
  | 'ledger-replacement-stale'
  | 'ledger-import-expired'
  | 'ledger-import-undone'
  | 'archive-empty'
  | 'archive-too-large';
