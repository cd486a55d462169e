import { buildCsv, buildOfx } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

const HEADER = 'Date,Description,Amount';
const PURCHASE = '2026-03-14,Cafe,-4.50';

async function readIds(bytes, options = {}) {
  return (await readLedger(Buffer.from(bytes), options)).rows.map(row => row.externalId);
}

describe('external ids', () => {
  it('derives the id that stored transactions already have', async () => {
    expect(await readIds(buildCsv(HEADER, PURCHASE), { accountName: 'Checking' })).toEqual([
      'L-9272e94deca171652fa3b9ff',
    ]);
  });

  it('gives two identical purchases on one day different ids', async () => {
    expect(new Set(await readIds(buildCsv(HEADER, PURCHASE, PURCHASE))).size).toBe(2);
  });

  it('gives a row the same id in an overlapping export', async () => {
    const [, firstId] = await readIds(buildCsv(HEADER, '2026-03-01,Rent,-900', PURCHASE));
    const [secondId] = await readIds(buildCsv(HEADER, '03/14/2026,CAFE,(4.50)', '03/20/2026,Shop,(7.00)'));

    expect(secondId).toBe(firstId);
  });

  it("separates a fee that reuses the bank's id", async () => {
    const text = buildOfx({
      1111: ['<FITID>9<DTPOSTED>20260314<TRNAMT>-80', '<FITID>9<DTPOSTED>20260314<TRNAMT>-2.40'],
    });

    expect(new Set(await readIds(text, { repeatedRows: 'skip' })).size).toBe(2);
  });

  it("separates rows that have the same bank's id in different accounts", async () => {
    const transaction = '<FITID>9<DTPOSTED>20260314<TRNAMT>-80';

    expect(await readIds(buildOfx({ 1111: [transaction] }))).not.toEqual(
      await readIds(buildOfx({ 2222: [transaction] })),
    );
  });

  it("keeps the id when the payee of a row with a bank's id changes", async () => {
    const transaction = '<FITID>9<DTPOSTED>20260314<TRNAMT>-80<NAME>';

    expect(await readIds(buildOfx({ 1111: [`${transaction}SQ *CAFE`] }))).toEqual(
      await readIds(buildOfx({ 1111: [`${transaction}Cafe`] })),
    );
  });

  it("keeps the apostrophe before a bank's id, on which stored ids depend", async () => {
    const { rows } = await readLedger(buildCsv(`ID,${HEADER}`, `'0042,${PURCHASE}`));

    expect(rows).toMatchObject([{ bankId: "'0042" }]);
  });

  it('ignores an ID column that only counts the rows', async () => {
    expect(await readIds(buildCsv(`ID,${HEADER}`, `1,${PURCHASE}`))).toEqual(
      await readIds(buildCsv(HEADER, PURCHASE)),
    );
  });

  it('uses an externalId column as it is, also for rows with the same payee and amount', async () => {
    expect(await readIds(buildCsv(`externalId,${HEADER}`, `007,${PURCHASE}`, `tx/8,${PURCHASE}`))).toEqual([
      '007',
      'tx/8',
    ]);
  });

  it.each(['2.02603E+15', '"2,02603E+15"', '1E+15'])(
    'leaves out a row whose externalId a spreadsheet has rounded to %s',
    async externalId => {
      const { rowErrors } = await readLedger(buildCsv(`externalId,${HEADER}`, `${externalId},${PURCHASE}`));

      expect(rowErrors).toMatchObject([{ rowNumber: 2, cause: 'externalIdRounded' }]);
    },
  );

  it('uses the last row of a repeated externalId and lists the other', async () => {
    const reading = await readLedger(
      buildCsv(`externalId,${HEADER}`, `A,${PURCHASE}`, 'A,2026-03-14,Cafe,-5.40'),
    );

    expect(reading).toMatchObject({
      rows: [{ amountCents: -540 }],
      rowErrors: [{ rowNumber: 2, cause: 'repeatedExternalId' }],
    });
  });
});
