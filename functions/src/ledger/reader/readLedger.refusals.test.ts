import fc from 'fast-check';
import { DomainError } from '@footing/domain/errors';
import { parseImportRows } from '@footing/domain/transactions/schemas';
import { buildCsv, buildOfx, buildWorkbook } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

const HEADER = 'Date,Description,Amount';
const MEGABYTE = 1024 * 1024;
const OFX_FILE = Buffer.from(buildOfx({ 1234: ['<DTPOSTED>20260314<TRNAMT>-4.50<NAME>Cafe'] }));
const WORKBOOK = buildWorkbook({ March: [HEADER.split(','), [46095, 'Cafe', -4.5]] });

async function expectValidRowsOrRefusal(bytes) {
  const result = await readLedger(Buffer.from(bytes), { accountName: 'Checking', currency: 'USD' }).catch(
    error => error,
  );
  if ('rows' in result) {
    expect(parseImportRows(result.rows)).toHaveLength(result.rows.length);
  } else {
    expect(result).toBeInstanceOf(DomainError);
  }
}

describe('refusals', () => {
  it.each([
    ['an empty file', Buffer.alloc(0), 'ledger-no-transactions'],
    ['a header without rows', buildCsv(HEADER), 'ledger-no-transactions'],
    ['a PDF', Buffer.from('%PDF-1.7'), 'ledger-unreadable'],
    ['a web page that a bank names .xls', Buffer.from('<html><table><tr><td>Date'), 'ledger-unreadable'],
    ['a QIF file', buildCsv('!Type:Bank', 'D03/14/2026', 'T-4.50', '^'), 'ledger-unreadable'],
    [
      'an IIF file',
      buildCsv('!TRNS\tDATE\tAMOUNT', '!SPL\tDATE\tAMOUNT', 'TRNS\t3/14/2026\t-4.50'),
      'ledger-unreadable',
    ],
    ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'ledger-legacy-workbook'],
    ['a truncated workbook', WORKBOOK.subarray(0, 300), 'ledger-unreadable'],
    ['a truncated OFX file', OFX_FILE.subarray(0, OFX_FILE.indexOf('.50')), 'ledger-unreadable'],
  ])('refuses %s', async (_name, bytes, code) => {
    await expect(readLedger(bytes)).rejects.toMatchObject({ code });
  });

  it('names the row whose unbalanced quote would hide the following rows', async () => {
    const bytes = buildCsv(HEADER, '2026-03-14,"Cafe,-4.50', '2026-03-15,"Shop",-7.00');

    await expect(readLedger(bytes)).rejects.toMatchObject({
      code: 'ledger-unclosed-quote',
      params: { rowNumber: 2 },
    });
  });

  it.each([
    ['over 10 MB', () => Buffer.alloc(10 * MEGABYTE + 1), 'ledger-file-too-large', 10],
    [
      'of 100,001 rows',
      () => buildCsv(HEADER, '1/1/26,a,1\n'.repeat(100_001)),
      'ledger-too-many-rows',
      100_000,
    ],
    [
      'that unpacks to over 64 MB',
      () => buildWorkbook({ March: ' '.repeat(65 * MEGABYTE) }),
      'ledger-workbook-too-large',
      64,
    ],
    [
      'with one cell in the last row and column',
      () => buildWorkbook({ March: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
      'ledger-workbook-too-large',
      64,
    ],
  ])('refuses a file %s and names the limit', async (_name, buildFile, code, limit) => {
    await expect(readLedger(buildFile())).rejects.toMatchObject({ code, params: { limit } });
  });
});

describe('arbitrary input', () => {
  it('gives valid rows or a refusal for random bytes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 500, size: 'max' }), expectValidRowsOrRefusal),
      { seed: 7, numRuns: 300 },
    );
  });

  it.each([
    [
      'CSV',
      buildCsv(
        `externalId,${HEADER},Currency`,
        'A,03/14/2026,"Cafe, Inc",-4.50,USD',
        ',03/15/2026,Shop,"1,200.00",',
      ),
    ],
    ['OFX', OFX_FILE],
    ['XLSX', WORKBOOK],
  ])('gives valid rows or a refusal for a corrupted %s file', async (_format, validFile) => {
    const corruptedFiles = fc
      .array(fc.tuple(fc.nat(validFile.length - 1), fc.nat(255)), { maxLength: 6 })
      .map(edits => {
        const bytes = Buffer.from(validFile);
        edits.forEach(([offset, value]) => bytes.writeUInt8(value, offset));
        return bytes;
      });

    await fc.assert(fc.asyncProperty(corruptedFiles, expectValidRowsOrRefusal), { seed: 7, numRuns: 200 });
  });
});
