import { buildCsv } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

async function readField(field, ...lines) {
  return (await readLedger(buildCsv(...lines))).rows.map(row => row[field]);
}

async function readOpenQuestions(...lines) {
  return (await readLedger(buildCsv(...lines))).questions.filter(question => question.isOpen);
}

describe('a row that moves no money', () => {
  it.each([
    ['failed', 'Date,Name,Gross,Balance Impact', '2026-03-14,Shop,-1,Debit', '2026-03-14,Shop,-1,Memo'],
    [
      'pending',
      'Buchungstag;Empfänger;Betrag;Info',
      '14.03.2026;Laden;-1,00;Umsatz gebucht',
      '15.03.2026;Tankstelle;-2,00;Umsatz vorgemerkt',
    ],
    ['balanceRow', 'Data;Lançamento;Valor', '14/03/2026;Padaria;-1,00', '14/03/2026;Saldo do dia;99,00'],
  ])('is left out as %s under the header %p', async (cause, ...lines) => {
    const { rowErrors } = await readLedger(buildCsv(...lines));

    expect(rowErrors).toMatchObject([{ rowNumber: 3, cause }]);
  });

  it('is left out under a mapping from a file whose status column was empty', async () => {
    const header = 'Date,Payee,Amount,Status';
    const { mapping } = await readLedger(buildCsv(header, '2026-03-14,Cafe,-1,'));

    const { rowErrors } = await readLedger(buildCsv(header, '2026-04-14,Cafe,-1,Pending'), {
      columns: mapping,
    });

    expect(rowErrors).toMatchObject([{ cause: 'pending' }]);
  });
});

describe('amount columns', () => {
  it.each([
    ['Payment,Deposit', '4.50,', ',9.00'],
    ['Charge,Payment', '4.50,', ',9.00'],
    ['Débit euros,Crédit euros', '4.50,', ',9.00'],
    ['Betrag in EUR', '-4.50', '9.00'],
    ['Amount,Money Out,Money In', '-4.50,-4.50,', '9.00,,9.00'],
    ['Amount (EUR),Amount (Foreign Currency)', '-4.50,-5.00', '9.00,'],
    ['Amount,Converted Amount,Converted Currency,Fee', '-4.00,-4.50,usd,0', '8.00,9.00,usd,0'],
  ])('reads %p without a question', async (headers, outflowCells, inflowCells) => {
    const lines = [
      `Date,Payee,${headers}`,
      `2026-03-14,Cafe,${outflowCells}`,
      `2026-03-15,Deposit,${inflowCells}`,
    ];

    expect(await readField('amountCents', ...lines)).toEqual([-450, 900]);
    expect(await readOpenQuestions(...lines)).toEqual([]);
  });

  it.each([
    ['Category', '4.50,Restaurants', '-90.00,Payments and Credits'],
    ['Card Last 4', '4.50,1234', '-90.00,1234'],
  ])("suggests reversed signs when the %p column shows a card's file", async (header, charge, payment) => {
    const questions = await readOpenQuestions(
      `Date,Payee,Amount,${header}`,
      `2026-03-14,Cafe,${charge}`,
      `2026-03-15,DirectPay,${payment}`,
    );

    expect(questions).toMatchObject([{ kind: 'signConvention', selectedValues: ['reversed'] }]);
  });

  it('leaves out a row whose fee is unreadable, also when the other fees are zero', async () => {
    const bytes = buildCsv(
      'Date,Name,Gross,Fee',
      '2026-03-14,Ada,20.00,#VALUE!',
      '2026-03-15,Shop,-5.00,0.00',
    );

    expect((await readLedger(bytes)).rowErrors).toMatchObject([{ rowNumber: 2, cause: 'invalidAmount' }]);
  });

  it.each(['Withdrawals,Lodgements', 'Debet,Credit'])(
    'asks about %p, of which only one header is known',
    async headers => {
      const lines = [`Date,Payee,${headers}`, '2026-03-14,Cafe,4.50,0.00', '2026-03-15,Acme,0.00,9.00'];

      expect((await readOpenQuestions(...lines))[0]).toMatchObject({ kind: 'columnMapping' });
    },
  );

  it.each([
    ['Withdrawals,Lodgements', '0.00,9.00', 900],
    ['Debet,Credit', '4.50,0.00', -450],
  ])('suggests the unknown one of the columns %p', async (headers, cells, amountCents) => {
    const lines = [`Date,Payee,${headers},Balance`, `2026-03-14,Acme,${cells},100.00`];

    expect(await readField('amountCents', ...lines)).toEqual([amountCents]);
  });

  it('suggests an unknown credit column that holds only zeros, since the mapping is remembered', async () => {
    const { mapping } = await readLedger(
      buildCsv('Date,Payee,Withdrawals,Lodgements', '2026-03-14,Cafe,4.50,0.00'),
    );

    expect(mapping).toMatchObject({ debit: 2, credit: 3 });
  });

  it('subtracts a fee from the converted amount, whose currency it has', async () => {
    const { rows } = await readLedger(
      buildCsv(
        'Date,Name,Amount,Currency,Converted Amount,Fee,Converted Currency',
        '2026-03-14,Ada,3000,jpy,20.00,0.90,usd',
      ),
    );

    expect(rows).toMatchObject([{ amountCents: 1910, currency: 'USD' }]);
  });

  it('suggests that the only credit is an inflow, despite its minus sign', async () => {
    const lines = ['Date,Payee,Debit,Credit', '2026-03-14,Cafe,4.50,', '2026-03-15,Payment,,-90.00'];

    expect(await readField('amountCents', ...lines)).toEqual([-450, 9000]);
  });
});

describe('a type column beside unsigned amounts', () => {
  function readWithType(type) {
    return readLedger(
      buildCsv(
        'Date,Payee,Type,Amount',
        `2026-03-14,Bank,${type},15.00`,
        '2026-03-15,Cafe,Purchase,4.50',
        '2026-03-16,Acme,Deposit,9.00',
      ),
    );
  }

  it.each([
    ['Incoming Wire Fee', -1500],
    ['Returned Deposit Fee', -1500],
    ['Fee Refund', 1500],
    ['Return Credit', 1500],
    ['Refund of Fee', 1500],
  ])('reads %p as %p cents', async (type, amountCents) => {
    expect((await readWithType(type)).rows[0]).toMatchObject({ amountCents });
  });

  it.each(['Purchase Return', 'Returned Deposit', 'Fee Reversal', 'Reversed Fee'])(
    'leaves out %p, which names the direction of another transaction',
    async type => {
      expect((await readWithType(type)).rowErrors).toMatchObject([{ cause: 'unknownDirection', text: type }]);
    },
  );
});

describe('an account column', () => {
  const HEADER = 'Date,Payee,Amount,Balance,Account';

  it('holds categories when one balance runs through its values', async () => {
    const lines = [HEADER, '2026-03-14,Cafe,-5,95,Meals', '2026-03-15,Shop,-7,88,Supplies'];

    expect(await readField('category', ...lines)).toEqual(['Meals', 'Supplies']);
  });

  it('holds accounts when each has its own balance', async () => {
    const lines = [HEADER, '2026-03-14,Cafe,-5,95,Main', '2026-03-15,Shop,-7,493,Payroll'];

    expect(await readField('account', ...lines)).toEqual(['Main', 'Payroll']);
  });

  it('names one account however its letter case varies', async () => {
    const lines = [HEADER, '2026-03-14,Cafe,-5,,Cash', '2026-03-15,Shop,-7,,CASH'];

    expect(await readField('account', ...lines)).toEqual(['Cash', 'Cash']);
  });

  it("is not read when it holds the payees' account numbers", async () => {
    const lines = [HEADER, '2026-03-14,Cafe,-5,,', '2026-03-15,Acme,9,,DE98', '2026-03-16,Rent,-7,,DE97'];

    expect(await readField('account', ...lines)).toEqual(['', '', '']);
  });
});

describe('text columns', () => {
  it('names the other party when a file has a payer and a payee', async () => {
    const lines = ['Date,Payer Name,Payee Name,Amount', '2026-03-14,Us,Cafe,-5', '2026-03-15,Acme,Us,9'];

    expect(await readField('payee', ...lines)).toEqual(['Cafe', 'Acme']);
  });

  it.each([
    ['Payment,Us,Cafe,-5', 'Payment,Acme,Us,9'],
    ['Charge,Cafe,Us,-5', 'Charge,Us,Acme,9'],
  ])("names the other party of Venmo's rows %p and %p", async (outflowCells, inflowCells) => {
    const lines = [
      'Datetime,Note,Type,From,To,Amount (total)',
      `2026-03-14T10:00:00,Lunch with the team,${outflowCells}`,
      `2026-03-15T10:00:00,March invoice,${inflowCells}`,
    ];

    expect(await readField('payee', ...lines)).toEqual(['Cafe', 'Acme']);
  });

  it.each([
    'Naam;Datum;Omschrijving;Bedrag;Naam tegenpartij',
    'Name;Date;Description;Amount;Counterparty name',
    "Name;Date;Description;Amount;Counterparty's name",
  ])('does not name the account holder when no row under %p has a counterparty', async header => {
    expect(await readField('payee', header, 'Us;14/03/2026;Account fee;-3,40;')).toEqual(['Account fee']);
  });

  it("names the counterparty in a file that also has the account holder's name", async () => {
    const lines = ["Name;Date;Description;Amount;Counterparty's name", 'Us;14/03/2026;Transfer;-9,00;Acme'];

    expect(await readField('payee', ...lines)).toEqual(['Acme']);
  });

  it.each(['Naam tegenpartij,Omschrijving-1', 'Details,Booking text', 'Counterparty Name,Label'])(
    'takes the payee from the second of the columns %p where the first is empty',
    async headers => {
      expect(await readField('payee', `Date,Amount,${headers}`, '2026-03-14,-5,,Cafe')).toEqual(['Cafe']);
    },
  );

  it('takes no payee from From and To columns that hold a period', async () => {
    const lines = ['Date,From,To,Item,Amount', '2026-03-14,2026-03-01,2026-03-31,Rent,-900'];

    expect(await readField('payee', ...lines)).toEqual(['Rent']);
  });

  it('removes the apostrophe that starts every cell of a column', async () => {
    const lines = ['Date,Description,Value', "2026-03-14,'TESCO,-5", "2026-03-15,'O'NEILL LTD,9"];

    expect(await readField('payee', ...lines)).toEqual(['TESCO', "O'NEILL LTD"]);
  });

  it('keeps an apostrophe that starts only some cells of a column', async () => {
    const lines = ['Date,Description,Value', "2026-03-14,'t Hoekje,-5", '2026-03-15,Acme,9'];

    expect(await readField('payee', ...lines)).toEqual(["'t Hoekje", 'Acme']);
  });

  it('takes no description from a column of DEBIT and CREDIT', async () => {
    const lines = ['Details,Posting Date,Description,Amount', 'DEBIT,03/14/2026,Cafe,-5'];

    expect(await readField('description', ...lines)).toEqual(['']);
  });

  it('keeps the unescaped quotes of a pasted table', async () => {
    const lines = ['Date\tPayee\tAmount', '2026-03-14\t"Acme" Corp\t-5', '2026-03-15\t12" Records\t-7'];

    expect(await readField('payee', ...lines)).toEqual(['"Acme" Corp', '12" Records']);
  });
});
