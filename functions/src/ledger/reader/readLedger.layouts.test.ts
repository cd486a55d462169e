import iconv from 'iconv-lite';
import { buildCsv, buildOfx, buildWorkbook } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

const HEADER = 'Date,Description,Amount';
const PURCHASE = '2026-03-14,Café Léon,-4.50';
const DEPOSIT = '2026-03-15,"Acme, deposit",1200.00';
const CLEAN_TEXT = [HEADER, PURCHASE, DEPOSIT].join('\n');
const SHEET_ROWS = [
  ['Date', 'Description', 'Amount'],
  [{ dateSerial: 46095 }, 'Café Léon', -4.5],
  [46096, 'Acme, deposit', '1,200.00'],
];

async function summarizeFile(bytes) {
  const { rows, rowErrors, questions } = await readLedger(bytes);
  return {
    rows: rows.map(({ externalId, date, payee, amountCents }) => ({ externalId, date, payee, amountCents })),
    rowErrors,
    openQuestions: questions.filter(question => question.isOpen),
  };
}

async function readOfxRows(...transactions) {
  return (await readLedger(Buffer.from(buildOfx({ 98761234: transactions })))).rows;
}

describe('a file as people save it', () => {
  it('reads a clean file without a question', async () => {
    expect(await summarizeFile(buildCsv(CLEAN_TEXT))).toMatchObject({
      rows: [
        { date: '2026-03-14', payee: 'Café Léon', amountCents: -450 },
        { date: '2026-03-15', payee: 'Acme, deposit', amountCents: 120000 },
      ],
      rowErrors: [],
      openQuestions: [],
    });
  });

  it.each(
    Object.entries({
      'CR line ends': buildCsv(CLEAN_TEXT.replaceAll('\n', '\r')),
      'mixed line ends': buildCsv(`${HEADER}\r`, PURCHASE, DEPOSIT),
      'a byte order mark': buildCsv(`\ufeff${CLEAN_TEXT}`),
      'UTF-16': iconv.encode(CLEAN_TEXT, 'utf-16'),
      'Windows-1252': iconv.encode(CLEAN_TEXT, 'windows-1252'),
      'decomposed accents': buildCsv(CLEAN_TEXT.normalize('NFD')),
      tabs: buildCsv(
        'Date\tPayee\tAmount',
        '2026-03-14\tCafé Léon\t-4.50',
        '2026-03-15\tAcme, deposit\t1200',
      ),
      'German conventions': buildCsv(
        'sep=;',
        'Buchungstag;Empfänger;Betrag',
        '14.03.2026;Café Léon;-4,50',
        '15.03.2026;Acme, deposit;1.200',
      ),
      'other letter case and spacing': buildCsv(
        ' DATE , description, AMOUNT ',
        '2026-03-14, Café  Léon , -4.50',
        '2026-03-15, "Acme, deposit", 1200',
      ),
      'title and empty rows': buildCsv(
        'Statement',
        'Balance on,2026-03-31,99.00',
        '',
        HEADER,
        PURCHASE,
        ',,',
        DEPOSIT,
      ),
      'balance and total rows': buildCsv(
        HEADER,
        '2026-03-01,Opening balance,',
        PURCHASE,
        DEPOSIT,
        'Total,,1195.50',
        ',,1195.50',
      ),
      'a total row with its label last': buildCsv(
        'Amount,Description,Date',
        '-4.50,Café Léon,2026-03-14',
        '1200.00,"Acme, deposit",2026-03-15',
        '1195.50,,Total',
      ),
      'a header on each page': buildCsv(HEADER, PURCHASE, 'Page 2', HEADER, DEPOSIT),
      'extra trailing fields': buildCsv(HEADER, `${PURCHASE},,`, `${DEPOSIT},note`),
      'parentheses and symbols': buildCsv(
        HEADER,
        '3/14/26,Café Léon,($4.50)',
        '3/15/26,"Acme, deposit","$1,200.00"',
      ),
      'debit and credit columns': buildCsv(
        'Date,Details,Paid out,Paid in',
        '14 Mar 2026,Café Léon,4.50,-',
        '15 Mar 2026,"Acme, deposit",,1200',
      ),
      'a direction column': buildCsv(
        'Datum;Naam;Af Bij;Bedrag',
        '20260314;Café Léon;Af;4,50',
        '20260315;Acme, deposit;Bij;1200,00',
      ),
      'CR markers': buildCsv(HEADER, '2026-03-14,Café Léon,4.50', '2026-03-15,"Acme, deposit",1200.00 CR'),
      'amounts in cents': buildCsv(
        'date,payee,amountCents',
        '2026-03-14,Café Léon,-450',
        '2026-03-15,"Acme, deposit",120000',
      ),
      'date serials in a workbook': buildWorkbook({ March: SHEET_ROWS }),
      'a notes sheet first': buildWorkbook({ Notes: [['Exported for Dana']], March: SHEET_ROWS }),
    }),
  )('gives the clean result with %s', async (_name, bytes) => {
    expect(await summarizeFile(bytes)).toEqual(await summarizeFile(buildCsv(CLEAN_TEXT)));
  });

  it.each(['utf-8', 'windows-1252'])(
    'decodes a %s file whose first accent comes after 400 KB',
    async encoding => {
      const asciiRows = `2026-03-14,${'Shop '.repeat(80)},-1.00\n`.repeat(1000);

      const { rows } = await readLedger(iconv.encode(`${HEADER}\n${asciiRows}${PURCHASE}`, encoding));

      expect(rows.at(-1).payee).toBe('Café Léon');
    },
  );

  it('keeps the first row of a file with no header row', async () => {
    const { rows } = await readLedger(buildCsv(PURCHASE, DEPOSIT));

    expect(rows.map(row => row.payee)).toEqual(['Café Léon', 'Acme, deposit']);
  });

  it('uses the posted date only where the transaction date is empty', async () => {
    const { rows } = await readLedger(
      buildCsv(
        'Post Date,Transaction Date,Payee,Amount',
        '2026-03-16,2026-03-14,Cafe,-1',
        '2026-03-17,,Bank,-2',
      ),
    );

    expect(rows.map(row => row.date)).toEqual(['2026-03-14', '2026-03-17']);
  });

  it('reads a negative value in a Debit column as an inflow', async () => {
    const { rows } = await readLedger(
      buildCsv('Date,Payee,Debit,Credit', '2026-03-14,Shop,30.00,', '2026-03-15,Shop,-12.00,'),
    );

    expect(rows.map(row => row.amountCents)).toEqual([-3000, 1200]);
  });

  it('keeps a purchase from a payee named Total', async () => {
    const { rows } = await readLedger(buildCsv(HEADER, '2026-03-14,TOTAL,-60.00'));

    expect(rows).toMatchObject([{ payee: 'TOTAL' }]);
  });

  it.each([
    ['a column', 'Date,Payee,Amount,Currency', '-1.00,cad', 'CAD'],
    ['the header', 'Date,Payee,Amount (CHF)', '-1.00', 'CHF'],
    ['a symbol', 'Date,Payee,Amount', '-1.00 €', 'EUR'],
  ])('takes the currency from %s', async (_source, header, amount, currency) => {
    const { rows } = await readLedger(buildCsv(header, `2026-03-14,Cafe,${amount}`));

    expect(rows).toMatchObject([{ currency }]);
  });
});

describe('a row that is left out', () => {
  it.each([
    ['2026-03-16,,Shop,see memo', 'invalidAmount', 'see memo'],
    ['2026-03-16,,Shop,', 'missingAmount', ''],
    ['2026-03-16,,Shop,-0.125', 'fractionalCents', '-0.125'],
    ['2026-03-16,,Shop,-1,200.00', 'splitAmount', '-1,200.00'],
    ['2026-02-30,,Shop,-1.00', 'invalidDate', '2026-02-30'],
    ['2026-03-16;;Shop;-1.00', 'invalidDate', '2026-03-16;;Shop;-1.00'],
    [',,Total Wine,-1.00', 'missingDate', ''],
    ['2026-03-16,Autorizzato,Shop,-1.00', 'pending', 'Autorizzato'],
    ['2026-03-16,PENDING,Shop,-1.00', 'pending', 'PENDING'],
    ['2026-03-16,,Caf\ufffd,-1.00', 'undecodableText', 'Caf\ufffd'],
    ['Pending,,Shop,-1.00', 'pending', 'Pending'],
    ['n/a,,Shop,n/a', 'invalidDate', 'n/a'],
    ['2026-03-16,Declined,Shop,-1.00', 'failed', 'Declined'],
    ['2026-03-31,,Closing balance,95.50', 'balanceRow', 'Closing balance'],
  ])('lists %p with its number and the cause %s', async (line, cause, text) => {
    const reading = await readLedger(
      buildCsv('Date,Status,Payee,Amount', '2026-03-14,Posted,Cafe,-4.50', '', line),
    );

    expect(reading).toMatchObject({ rows: [{ payee: 'Cafe' }], rowErrors: [{ rowNumber: 4, cause, text }] });
  });

  it('lists the rows of a second table whose columns differ', async () => {
    const { rowErrors } = await readLedger(
      buildCsv(
        'Date,Payee,Debit,Credit',
        '2026-03-14,Cafe,4.50,',
        'Date,Payee,Credit,Debit',
        '2026-03-15,Acme,9.00,',
      ),
    );

    expect(rowErrors).toMatchObject([{ rowNumber: 4, cause: 'differentColumns' }]);
  });
});

describe('an OFX file', () => {
  it('reads a timestamp near midnight, with an offset, as the date written', async () => {
    const rows = await readOfxRows(
      '<DTPOSTED>20260331235900.000[-8:PST]<TRNAMT>-1<NAME>Late',
      '<DTPOSTED>20260401000100[+14:LINT]<TRNAMT>-1<NAME>Early',
    );

    expect(rows.map(row => row.date)).toEqual(['2026-03-31', '2026-04-01']);
  });

  it.each([
    ['AT&T & Sons', 'AT&T & Sons'],
    ['B&amp;Q &amp;lt;1&amp;gt;', 'B&Q &lt;1&gt;'],
    ['<![CDATA[A <B>]]></NAME>', 'A <B>'],
  ])('reads the payee %p as text', async (name, payee) => {
    expect(await readOfxRows(`<DTPOSTED>20260314<NAME>${name}<TRNAMT>-1`)).toMatchObject([{ payee }]);
  });

  it('decodes a Windows-1252 payee', async () => {
    const text = buildOfx({ 1: ['<DTPOSTED>20260314<TRNAMT>-20.00<NAME>Café Métro €uro'] });

    const { rows } = await readLedger(iconv.encode(text, 'windows-1252'));

    expect(rows).toMatchObject([{ payee: 'Café Métro €uro' }]);
  });

  it('reads a file whose header lacks its OFXHEADER line', async () => {
    const text = buildOfx({ 1: ['<DTPOSTED>20260314<TRNAMT>-1<NAME>Cafe'] }).replace('OFXHEADER:100\n', '');

    expect((await readLedger(Buffer.from(text))).rows).toMatchObject([{ payee: 'Cafe' }]);
  });

  it('names the account without its full number', async () => {
    expect(await readOfxRows('<DTPOSTED>20260314<TRNAMT>-1')).toMatchObject([{ account: 'Checking 1234' }]);
  });

  it("keeps the statement's currency for a converted amount", async () => {
    const rows = await readOfxRows(
      '<DTPOSTED>20260314<TRNAMT>-11<ORIGCURRENCY><CURRATE>1.1<CURSYM>EUR</ORIGCURRENCY>',
    );

    expect(rows).toMatchObject([{ currency: 'USD' }]);
  });
});
