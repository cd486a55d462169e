import { buildCsv } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

function readDatedRows(headers, ...lines) {
  return readLedger(buildCsv(`Date,${headers}`, ...lines.map(line => `2026-03-14,${line}`)));
}

async function readOpenKinds(...lines) {
  const { questions } = await readDatedRows(...lines);
  return questions.filter(question => question.isOpen).map(question => question.kind);
}

describe("a card's signs", () => {
  it.each([
    ['equally many charges and refunds', ['Payee,Amount', 'Cafe,4', 'Shop,30', 'Shop,-30', 'Hotel,-90']],
    [
      'one charge named as an inflow',
      ['Payee,Amount', 'Cafe,4', 'Shop,30', 'Hotel deposit,90', 'Autopay,-70'],
    ],
    ['one more refund than charges', ['Payee,Amount,Card', 'Cafe,4,1234', 'Shop,-30,1234', 'Hotel,-90,1234']],
    [
      'a card column and a charge named as an inflow',
      ['Payee,Amount,Card', 'Deposit,9,1234', 'Shop,-3,1234'],
    ],
  ])('are asked about with %s', async (_name, lines) => {
    expect(await readOpenKinds(...lines)).toEqual(['signConvention']);
  });

  it('are not asked about when nearly all amounts are negative', async () => {
    const lines = ['Cafe,-4,1234', 'Shop,-30,1234', 'Hotel,-90,1234', 'Autopay,70,1234'];

    expect(await readOpenKinds('Payee,Amount,Card', ...lines)).toEqual([]);
  });
});

describe('a direction column', () => {
  it('is read when half of its types are returns', async () => {
    const reading = await readDatedRows('Payee,Amount,Type', 'Shop,30,Purchase', 'Shop,12,Purchase Return');

    expect(reading).toMatchObject({
      rows: [{ amountCents: -3000 }],
      rowErrors: [{ cause: 'unknownDirection' }],
    });
  });

  it('makes an unmarked row an outflow when it holds only CR markers', async () => {
    const { rows } = await readDatedRows('Payee,Amount,', 'Shop,30,', 'Autopay,12,CR');

    expect(rows.map(row => row.amountCents)).toEqual([-3000, 1200]);
  });

  it('makes the rebate of a fee an inflow', async () => {
    const { rows } = await readDatedRows('Payee,Amount,Type', 'Bank,3,ATM Fee', 'Bank,3,ATM Fee Rebate');

    expect(rows.map(row => row.amountCents)).toEqual([-300, 300]);
  });

  it("is not the column that names the kind of a customer's card", async () => {
    const { rows } = await readDatedRows('Name,Amount,Fee,Card Funding', 'Ada,20,0,credit', 'Ben,30,0,debit');

    expect(rows.map(row => row.amountCents)).toEqual([2000, 3000]);
  });

  it('needs confirming when neither its header nor its cells say debit or credit', async () => {
    expect(await readOpenKinds('Payee,Amount,Country', 'Cafe,4,IN', 'Shop,30,IN')).toEqual(['columnMapping']);
  });
});

describe("a client's answer in an export", () => {
  it.each([
    ['Expense', 'Refund'],
    ['Settled', 'Cancelled'],
  ])('changes no row when it is %p or %p', async (firstAnswer, secondAnswer) => {
    const { rows } = await readDatedRows(
      'externalId,payee,amount,answer',
      `a,Acme,20.00,${firstAnswer}`,
      `b,Shop,30.00,${secondAnswer}`,
    );

    expect(rows.map(row => row.amountCents)).toEqual([2000, 3000]);
  });
});
