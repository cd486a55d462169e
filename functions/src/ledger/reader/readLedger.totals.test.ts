import { buildCsv, buildOfx } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

function readDatedRows(...lines) {
  return readLedger(buildCsv('Date,Payee,Amount,Status,Memo', ...lines.map(line => `2026-03-14,${line}`)));
}

function findTotalQuestion({ questions }) {
  return questions.find(question => question.kind === 'possibleTotal');
}

describe('a dated total row', () => {
  it.each([
    ['after the rows', ['Cafe,-4', 'Shop,-6', 'Total,-10'], [4]],
    ['after the only row', ['Cafe,-4', 'Total,-4'], [3]],
    ['before the rows', ['Total,-10', 'Cafe,-4', 'Shop,-6'], [2]],
    ['without its minus sign', ['Cafe,-4', 'Shop,-6', 'Total,10'], [4]],
    ['with its label in another column', ['Cafe,-4', 'Shop,-6', ',-10,,Total'], [4]],
    ['with the name of its month', ['Cafe,-4', 'Shop,-6', 'Taxi,-9', 'Total March,-19'], [5]],
    ['after each group', ['Cafe,-4', 'Total,-4', 'Shop,-6', 'Taxi,-9', 'Total,-15', 'Total,-19'], [3, 6, 7]],
    ['after a purchase from Total', ['Shell,-60', 'TOTAL,-60', 'Cafe,-4', 'Total,-124'], [5]],
  ])('is left out %s', async (_name, lines, rowNumbers) => {
    const { rowErrors } = await readDatedRows(...lines);

    expect(rowErrors).toMatchObject(rowNumbers.map(rowNumber => ({ rowNumber, cause: 'totalRow' })));
  });

  it.each(['-10', '-19'])('is left out with the sum %s, with or without a pending row', async amount => {
    const { rows } = await readDatedRows('Cafe,-4', 'Shop,-6', 'Taxi,-9,Pending', `Total,${amount}`);

    expect(rows.map(row => row.payee)).toEqual(['Cafe', 'Shop']);
  });

  it.each(['Grand Total', 'Subtotal', 'Total debits', 'Total for March'])(
    'is left out by the label %p, whatever its amount',
    async label => {
      const { rowErrors } = await readDatedRows('Cafe,-4', `${label},-99`);

      expect(rowErrors).toEqual([{ rowNumber: 3, cause: 'totalRow', text: label }]);
    },
  );
});

describe('a dated balance row', () => {
  it.each([
    'Balance,95',
    'Statement balance,95',
    'Balance as of 14 March,95',
    'Balance c/d,95',
    'Brought forward,95',
    'Closing balance for March,95',
    'Closing ledger balance,95',
    ',95,,Closing balance',
  ])('is left out when it reads %p', async line => {
    const { rowErrors } = await readDatedRows('Cafe,-4', line);

    expect(rowErrors).toMatchObject([{ rowNumber: 3, cause: 'balanceRow' }]);
  });
});

describe('a payee that resembles a total or a balance', () => {
  it.each([
    ['Cafe,-4', 'Shop,-6', 'TOTAL,-60'],
    ['Shell,-60', 'TOTAL,-60', 'Cafe,-4'],
    ['TOTAL,-60', 'TOTAL,-60'],
    ['Cafe,-4', 'Shop,-6', 'Total Wine,-10'],
    ['Cafe,-4', 'New Balance,-80'],
  ])('is imported from the rows %p and %p', async (...lines) => {
    expect((await readDatedRows(...lines)).rows).toHaveLength(lines.length);
  });
});

describe("a row with a total's label that matches no sum", () => {
  it.each([
    ['in the last row', ['Cafe,-4', 'Shop,-6', 'Total,-60'], 4],
    ['between other rows', ['Cafe,-4', 'Total,-60', 'Shop,-6'], 3],
    ['with its label in another column', ['Cafe,-4', ',-60,,Total'], 3],
    ['with a longer label in the last row', ['Cafe,-4', 'Total March,-60'], 3],
  ])('is asked about %s', async (_name, lines, rowNumber) => {
    const question = findTotalQuestion(await readDatedRows(...lines));

    expect(question).toMatchObject({ isOpen: true, example: { rowNumber } });
  });

  it('is the example when it has the largest amount of several', async () => {
    const reading = await readDatedRows('TOTAL,-60', 'Total,-900', 'TOTAL,-55');

    expect(findTotalQuestion(reading).example.rowNumber).toBe(3);
  });

  it('is listed as left out when the answer is total', async () => {
    const bytes = buildCsv('Date,Payee,Amount', '2026-03-14,Cafe,-4', '2026-03-31,Total,-60');

    const { rowErrors } = await readLedger(bytes, { possibleTotals: 'total' });

    expect(rowErrors).toEqual([{ rowNumber: 3, cause: 'totalRow', text: 'Total' }]);
  });

  it('is not asked about with a longer label between other rows', async () => {
    expect(findTotalQuestion(await readDatedRows('Cafe,-4', 'Total Wine,-60', 'Shop,-6'))).toBeUndefined();
  });

  it('is not asked about with a longer label and a smaller amount than another row', async () => {
    expect(findTotalQuestion(await readDatedRows('Rent,-900', 'Total Wine,-60'))).toBeUndefined();
  });

  it('is kept with a longer label when a bare Total is left out', async () => {
    const bytes = buildCsv('Date,Payee,Amount', '2026-03-14,Total Wine,-40', '2026-03-31,Total,-60');

    const { rows } = await readLedger(bytes, { possibleTotals: 'total' });

    expect(rows).toMatchObject([{ payee: 'Total Wine' }]);
  });

  it('is not asked about in an OFX file', async () => {
    const bytes = Buffer.from(buildOfx({ 1: ['<DTPOSTED>20260314<TRNAMT>-60<NAME>TOTAL'] }));

    expect(findTotalQuestion(await readLedger(bytes))).toBeUndefined();
  });
});

describe("a journal entry's undated line", () => {
  it.each(['Total Wine', 'Balance of invoice 12', 'Opening balance'])(
    'is read with the memo %p',
    async memo => {
      const { rows } = await readLedger(
        buildCsv(
          'Date,Name,Memo,Account,Debit,Credit',
          '2026-03-14,Cafe,,Meals,5.00,',
          ',,,Checking,,5.00',
          `2026-03-15,Shop,${memo},Supplies,7.00,`,
          `,,${memo},Checking,,7.00`,
          ',,,Total,12.00,12.00',
        ),
      );

      expect(rows).toMatchObject([
        { account: 'Checking', amountCents: -500 },
        { account: 'Checking', amountCents: -700 },
      ]);
    },
  );

  it('is read with an account whose name starts with Total', async () => {
    const { rows } = await readLedger(
      buildCsv(
        'Date,Name,Account,Debit,Credit',
        '2026-03-14,Acme,Total Checking,9.00,',
        ',,Sales,,9.00',
        '2026-03-15,Shop,Supplies,7.00,',
        ',,Total Checking,,7.00',
      ),
    );

    expect(rows.map(row => row.amountCents)).toEqual([900, -700]);
  });
});
