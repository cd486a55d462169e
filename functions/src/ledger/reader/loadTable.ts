import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { DomainError } from '@footing/domain/errors';
import {
  BYTES_PER_MEGABYTE,
  MAX_LEDGER_FILE_MEGABYTES,
  requireLedgerFileSize,
} from '@footing/domain/ledger/limits';
import { findTable } from './findTable';
import { readCsvRows } from './readCsvRows';
import { isOfxText, readOfxTable } from './readOfxTable';
import { readWorkbookSheets } from './readWorkbookSheets';
import type { Decision, Sheet, Table } from './types';

const ZIP_SIGNATURE = '504b0304';
const PDF_SIGNATURE = '25504446';
/** An .xls file, or an .xlsx file with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const UNSUPPORTED_TEXT_PATTERN =
  /^\s*(<(!doctype|html|table|\?xml)|!(type|account|option|hdr|trns|accnt))\b/i;

/** Each further legacy encoding makes the detector misread more Windows-1252 files. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16le', 'utf-16be', 'windows-1252', 'windows-1250'];

/** Throws for binary content, which has no encoding. */
function decodeText(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    // The first accent can be anywhere in the file.
    maxBytes: MAX_LEDGER_FILE_MEGABYTES * BYTES_PER_MEGABYTE,
  });
  // iconv-lite removes a byte order mark by itself, and has no separate name for UTF-8 with one.
  return iconv.decode(bytes, String(encoding).replace(/-sig$/i, ''));
}

function parseText(text: string): Table | null {
  if (isOfxText(text)) {
    return readOfxTable(text);
  }
  if (UNSUPPORTED_TEXT_PATTERN.test(text)) {
    throw new DomainError(
      'ledger-unreadable',
      'The file is HTML, XML, QIF or IIF; expected CSV, XLSX, OFX, QFX or QBO',
    );
  }
  return findTable(readCsvRows(text));
}

function chooseSheet(sheets: Sheet[], sheetName: string | undefined): Decision<Table> | null {
  const candidates = sheets.flatMap(({ name, rows }) => {
    const table = findTable(rows);
    return table ? { name, table } : [];
  });
  const selectedSheet = candidates.find(({ name }) => name === sheetName) ?? candidates[0];
  if (!selectedSheet) {
    return null;
  }
  if (candidates.length === 1) {
    return { value: selectedSheet.table, question: null };
  }
  return {
    value: selectedSheet.table,
    question: {
      kind: 'sheet',
      isOpen: selectedSheet.name !== sheetName,
      choices: candidates.map(({ name, table }) => ({ value: name, rowCount: table.rows.length })),
      selectedValues: [selectedSheet.name],
      example: null,
    },
  };
}

async function parseFile(bytes: Buffer, sheetName: string | undefined): Promise<Decision<Table> | null> {
  switch (bytes.toString('hex', 0, 4)) {
    case ZIP_SIGNATURE:
      return chooseSheet(await readWorkbookSheets(bytes), sheetName);
    case COMPOUND_FILE_SIGNATURE:
      throw new DomainError('ledger-legacy-workbook', 'The file is an .xls or password-protected workbook');
    case PDF_SIGNATURE:
      throw new DomainError('ledger-unreadable', 'The file is a PDF; expected CSV, XLSX, OFX, QFX or QBO', {
        context: 'pdf',
      });
    default: {
      const table = parseText(decodeText(bytes));
      return table && { value: table, question: null };
    }
  }
}

/** Returns the file's table of transactions. The content decides the format, since file names are unreliable. */
export async function loadTable(bytes: Buffer, sheetName?: string): Promise<Decision<Table>> {
  requireLedgerFileSize(bytes.length);
  const table = await parseFile(bytes, sheetName).catch((error: unknown) => {
    // The parsing libraries report a damaged file with plain errors.
    throw error instanceof DomainError
      ? error
      : new DomainError('ledger-unreadable', `The file cannot be parsed: ${String(error)}`);
  });
  if (!table) {
    throw new DomainError('ledger-no-transactions', 'The file has no row with a date and an amount');
  }
  return table;
}
