import { DomainError } from '../errors';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_LEDGER_FILE_MEGABYTES = 10;
export const MAX_LEDGER_ROW_COUNT = 100_000;
/** Later columns are ignored. */
export const MAX_LEDGER_COLUMN_COUNT = 200;
/** How many accounts and missing rows a preview lists. */
export const MAX_LEDGER_ACCOUNT_COUNT = 1000;
export const MAX_MISSING_ROW_COUNT = 200;
export const MAX_WORKBOOK_UNPACKED_MEGABYTES = 64;
export const MAX_ARCHIVE_MEGABYTES = 2000;

export function requireLedgerFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_LEDGER_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new DomainError(
      'ledger-file-too-large',
      `sizeBytes=${sizeBytes} exceeds the limit of ${MAX_LEDGER_FILE_MEGABYTES} MB`,
      { limit: MAX_LEDGER_FILE_MEGABYTES },
    );
  }
}

export function requireLedgerRowCount(rowCount: number): void {
  if (rowCount > MAX_LEDGER_ROW_COUNT) {
    throw new DomainError(
      'ledger-too-many-rows',
      `The file exceeds the limit of ${MAX_LEDGER_ROW_COUNT} rows`,
      { limit: MAX_LEDGER_ROW_COUNT },
    );
  }
}
