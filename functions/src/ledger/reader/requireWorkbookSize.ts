import { Unzip, UnzipInflate, type UnzipFile } from 'fflate';
import { DomainError } from '@footing/domain/errors';
import {
  BYTES_PER_MEGABYTE,
  MAX_WORKBOOK_UNPACKED_MEGABYTES,
  requireLedgerRowCount,
} from '@footing/domain/ledger/limits';
import { MAX_LEADING_ROW_COUNT } from './findTable';

/** Deflate expands at most about 1,000 times, so one chunk unpacks to at most 16 MB. */
const CHUNK_SIZE_BYTES = 16 * 1024;
const CELL_SIZE_BYTES = 8;
const ROW_SIZE_BYTES = 56;
const MAX_TAG_LENGTH = 200;
/** Matches a row's or cell's start tag. The last group is set for an empty element. */
const ADDRESS_TAG_PATTERN =
  /<(?:\w{1,20}:)?(?:c|row)\s[^<>]{0,200}?\br=["']([A-Z]*)(\d+)["'][^<>]{0,200}?(\/)?>/g;

function requireUnpackedSize(sizeBytes: number): void {
  if (sizeBytes > MAX_WORKBOOK_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new DomainError(
      'ledger-workbook-too-large',
      `The unpacked workbook exceeds the limit of ${MAX_WORKBOOK_UNPACKED_MEGABYTES} MB`,
      { limit: MAX_WORKBOOK_UNPACKED_MEGABYTES },
    );
  }
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (columnNumber, letter) => columnNumber * 26 + Number.parseInt(letter, 36) - 9,
    0,
  );
}

/** The parser fills the whole rectangle up to the last cell, so one distant cell can exhaust the memory. */
function createExtentChecker(): (xmlChunk: Uint8Array) => void {
  let text = '';
  let columnCount = 0;
  let lastFilledRowNumber = 0;
  let filledRowCount = 0;
  return xmlChunk => {
    // A tag can span two chunks.
    text = text.slice(-MAX_TAG_LENGTH) + Buffer.from(xmlChunk).toString('latin1');
    for (const [, letters, digits, emptyMarker] of text.matchAll(ADDRESS_TAG_PATTERN)) {
      const rowNumber = Number(digits);
      if (letters && !emptyMarker) {
        columnCount = Math.max(columnCount, getColumnNumber(letters));
        filledRowCount += rowNumber > lastFilledRowNumber ? 1 : 0;
        lastFilledRowNumber = Math.max(lastFilledRowNumber, rowNumber);
      }
      requireUnpackedSize(rowNumber * ROW_SIZE_BYTES + lastFilledRowNumber * columnCount * CELL_SIZE_BYTES);
    }
    requireLedgerRowCount(filledRowCount - MAX_LEADING_ROW_COUNT);
  };
}

/** Measures the workbook by unpacking it without keeping the output: the sizes that a ZIP declares can be false. */
export function requireWorkbookSize(bytes: Uint8Array): void {
  let unpackedSizeBytes = 0;
  const unzip = new Unzip((entry: UnzipFile) => {
    const checkExtent = createExtentChecker();
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      unpackedSizeBytes += chunk.length;
      requireUnpackedSize(unpackedSizeBytes);
      checkExtent(chunk);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const endOffset = offset + CHUNK_SIZE_BYTES;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
}
