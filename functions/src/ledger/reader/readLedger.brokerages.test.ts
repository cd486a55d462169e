import { buildCsv } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

describe("a brokerage account's file", () => {
  it('lists each OFX investment transaction as left out', async () => {
    const text = `<OFX><INVSTMTRS><CURDEF>USD<INVACCTFROM><ACCTID>1234</INVACCTFROM><INVTRANLIST>
      <INCOME><INVTRAN><FITID>1<DTTRADE>20260313<MEMO>Dividend</INVTRAN><TOTAL>5.00</INCOME>
      <INVBANKTRAN><STMTTRN><DTPOSTED>20260314<TRNAMT>-4.50<FITID>2<NAME>Cafe</STMTTRN></INVBANKTRAN>
      </INVTRANLIST></INVSTMTRS></OFX>`;

    expect(await readLedger(Buffer.from(text))).toMatchObject({
      rows: [{ payee: 'Cafe', account: 'Account 1234' }],
      rowErrors: [{ rowNumber: 1, cause: 'investmentRow', text: '20260313 · Dividend' }],
    });
  });

  it('takes the run date before the settlement date', async () => {
    const bytes = buildCsv('Run Date,Payee,Amount,Settlement Date', '2026-03-14,Fund,-5,2026-03-17');

    expect((await readLedger(bytes)).rows).toMatchObject([{ date: '2026-03-14' }]);
  });

  it('asks about the columns when an unknown one has other dates than the settlement date', async () => {
    const bytes = buildCsv('Dealt,Payee,Amount,Settlement Date', '2026-03-14,Fund,-5,2026-03-17');

    expect((await readLedger(bytes)).questions[0]).toMatchObject({ kind: 'columnMapping', isOpen: true });
  });
});
