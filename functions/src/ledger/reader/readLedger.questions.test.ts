import { buildCsv, buildWorkbook } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

const HEADER = 'Date,Description,Amount';

const GENERAL_LEDGER = buildCsv(
  ',Date,Type,Name,Amount',
  'Checking,,,,',
  ',2026-03-14,Expense,Cafe,-5.00',
  'Total for Checking,,,,-5.00',
  'Visa,,,,',
  ',2026-03-15,Expense,Diner,7.00',
  'Total for Visa,,,,7.00',
  'Meals,,,,',
  ',2026-03-14,Expense,Cafe,5.00',
  ',2026-03-15,Expense,Diner,7.00',
  'Total for Meals,,,,12.00',
);

function buildSheet(payee) {
  return [
    ['Date', 'Payee', 'Amount'],
    ['2026-03-14', payee, -1],
  ];
}

const AMBIGUOUS_FILES = [
  {
    kind: 'dateOrder',
    bytes: buildCsv(HEADER, '03/03/2026,Cafe,-1', '03/04/2026,Shop,-2'),
    exampleText: '03/04/2026',
    answer: { dateOrder: 'day-first' },
    expectedRows: [{ date: '2026-03-03' }, { date: '2026-04-03' }],
  },
  {
    kind: 'decimalSeparator',
    bytes: buildCsv(HEADER, '2026-03-14,Rent,-1.250'),
    exampleText: '-1.250',
    answer: { decimalSeparator: '.' },
    expectedRows: [{ amountCents: -125 }],
  },
  {
    kind: 'signConvention',
    bytes: buildCsv(HEADER, '2026-03-14,Cafe,4.50', '2026-03-15,PAYMENT - THANK YOU,-90.00'),
    exampleText: 'Cafe · 4.50',
    answer: { signConvention: 'reversed' },
    expectedRows: [{ amountCents: -450 }, { amountCents: 9000 }],
  },
  {
    kind: 'negativeColumn',
    bytes: buildCsv('Date;Libellé;Débit;Crédit', '14/03/2026;Cafe;-4,50;', '15/03/2026;Acme;;9,00'),
    exampleText: '14/03/2026 · Cafe · -4,50',
    answer: { minusSigns: 'ignore' },
    expectedRows: [{ amountCents: -450 }, { amountCents: 900 }],
  },
  {
    kind: 'grossOrNet',
    bytes: buildCsv('Date,Name,Gross,Fee', '2026-03-14,Ada,20.00,-0.88'),
    exampleText: '20.00 · -0.88',
    answer: { amountBasis: 'net' },
    expectedRows: [{ amountCents: 1912 }],
  },
  {
    kind: 'noHeader',
    bytes: buildCsv('2026-03-14,95.50,-4.50,Cafe'),
    exampleText: '2026-03-14 · 95.50 · -4.50 · Cafe',
    answer: { columns: { amount: 2 } },
    expectedRows: [{ payee: 'Cafe', amountCents: -450 }],
  },
  {
    kind: 'columnMapping',
    bytes: buildCsv('Tiliote', 'Päivä;Saaja;Määrä', '14.3.2026;Kahvila;-4,50'),
    exampleText: '14.3.2026 · Kahvila · -4,50',
    answer: { columns: {} },
    expectedRows: [{ date: '2026-03-14', payee: 'Kahvila', amountCents: -450 }],
  },
  {
    kind: 'accountSelection',
    bytes: buildCsv(
      'Date,Name,Account,Debit,Credit',
      '2026-03-14,Harbor Bank,Bank Fees,5.00,',
      ',,Checking,,5.00',
      ',,,5.00,5.00',
    ),
    exampleText: 'Checking · 5.00',
    answer: { accounts: ['Checking'] },
    expectedRows: [{ date: '2026-03-14', payee: 'Harbor Bank', account: 'Checking', amountCents: -500 }],
  },
  {
    kind: 'repeatedRowWithSameId',
    bytes: buildCsv(`Transaction ID,${HEADER}`, 'A7,2026-03-14,Cafe,-4.50', 'A7,2026-03-14,Cafe,-4.50'),
    exampleText: 'A7 · 2026-03-14 · Cafe · -4.50',
    answer: { repeatedRows: 'skip' },
    expectedRows: [{ rowNumber: 2 }],
  },
  {
    kind: 'possibleTotal',
    bytes: buildCsv(HEADER, '2026-03-14,Cafe,-4.50', '2026-03-31,Total,-60.00'),
    exampleText: '2026-03-31 · Total · -60.00',
    answer: { possibleTotals: 'total' },
    expectedRows: [{ payee: 'Cafe' }],
  },
  {
    kind: 'sheet',
    bytes: buildWorkbook({ Checking: buildSheet('Cafe'), Savings: buildSheet('Bank') }),
    exampleText: undefined,
    answer: { sheet: 'Savings' },
    expectedRows: [{ payee: 'Bank' }],
  },
];

async function readOpenQuestions(bytes, options = {}) {
  return (await readLedger(bytes, options)).questions.filter(question => question.isOpen);
}

describe.each(AMBIGUOUS_FILES)('the $kind question', ({ kind, bytes, exampleText, answer, expectedRows }) => {
  it('is asked with its example from the file', async () => {
    const questions = await readOpenQuestions(bytes);

    expect(questions.map(question => [question.kind, question.example?.text])).toEqual([[kind, exampleText]]);
  });

  it('is closed by its option', async () => {
    expect(await readOpenQuestions(bytes, answer)).toEqual([]);
  });

  it('decides how the rows are read', async () => {
    expect((await readLedger(bytes, answer)).rows).toMatchObject(expectedRows);
  });
});

describe('evidence within the file', () => {
  it('lets one date decide the order of all, whatever the option says', async () => {
    const bytes = buildCsv(HEADER, '03/04/2026,Cafe,-1', '13/04/2026,Shop,-2');

    const { rows } = await readLedger(bytes, { dateOrder: 'month-first' });

    expect(rows.map(row => row.date)).toEqual(['2026-04-03', '2026-04-13']);
  });

  it.each([
    ['dates that contradict each other', 'dateOrder', [HEADER, '13/04/2026,Cafe,-1', '04/14/2026,Shop,-2']],
    ['two-digit years that can come first', 'dateOrder', [HEADER, '26-03-14,Cafe,-1', '26-03-20,Shop,-2']],
    [
      'only positive amounts',
      'signConvention',
      [HEADER, '2026-03-14,Cafe,1', '2026-03-15,Shop,2', '2026-03-16,Refund,2'],
    ],
    [
      'debits that raise the balance',
      'signConvention',
      ['Date,Payee,Debit,Credit,Balance', '2026-03-14,Acme,9,,9', '2026-03-15,Cafe,,4,5'],
    ],
    [
      'two amount columns',
      'columnMapping',
      ['Date,Payee,Amount (EUR),Amount (USD)', '2026-03-14,Cafe,-10,-11'],
    ],
  ])('asks about %s', async (_name, kind, lines) => {
    expect(await readOpenQuestions(buildCsv(...lines))).toMatchObject([{ kind }]);
  });

  it('lists an unsigned row whose type names no direction', async () => {
    const { rowErrors } = await readLedger(
      buildCsv(`${HEADER},Type`, '2026-03-14,Cafe,4.50,debit', '2026-03-15,Savings,9.00,transfer'),
    );

    expect(rowErrors).toEqual([{ rowNumber: 3, cause: 'unknownDirection', text: 'transfer' }]);
  });
});

describe('a general ledger', () => {
  it('suggests its bank and card accounts', async () => {
    const [question] = await readOpenQuestions(GENERAL_LEDGER);

    expect(question).toMatchObject({ kind: 'accountSelection', selectedValues: ['Checking', 'Visa'] });
  });

  it('reverses the signs of card accounts only', async () => {
    const { rows } = await readLedger(GENERAL_LEDGER, {
      accounts: ['Checking', 'Visa'],
      signConvention: 'reversed-for-cards',
      cardAccounts: ['Visa'],
    });

    expect(rows.map(row => row.amountCents)).toEqual([-500, -700]);
  });
});
