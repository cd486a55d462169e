import { buildCsv } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

function readHeaderlessRows(lines) {
  return readLedger(buildCsv(...lines.map(line => `2026-03-14,${line}`)));
}

describe('the suggested columns of a file without a header', () => {
  it.each([
    ['empty cells', ['Cafe,4.50,', 'Acme,,9.00']],
    ['zeros', ['Cafe,4.50,0.00', 'Acme,0,9.00']],
    ['dashes', ['Cafe,4.50,-', 'Acme,-,9.00']],
    ['whole credits', ['Cafe,4.5,', 'Acme,,9']],
    ['a balance', ['Cafe,4.50,,-4.50', 'Acme,,9.00,4.50']],
    ['check numbers', ['Cafe,122,4.50,', 'Acme,,,9.00']],
    ['deposit numbers', ['Cafe,,4.50,', 'Acme,77,,9.00']],
  ])('are a debit and a credit column with %s', async (_name, lines) => {
    const { rows } = await readHeaderlessRows(lines);

    expect(rows.map(row => row.amountCents)).toEqual([-450, 900]);
  });

  it('need confirming, as do the signs, when they are a debit and a credit column', async () => {
    const { questions } = await readHeaderlessRows(['Cafe,,4.50', 'Acme,9.00,']);

    expect(questions.filter(question => question.isOpen)).toMatchObject([
      { kind: 'noHeader' },
      { kind: 'signConvention' },
    ]);
  });

  it('are one amount column beside check and deposit numbers', async () => {
    const { mapping } = await readHeaderlessRows(['Cafe,122,,-4.50', 'Acme,,77,9.00']);

    expect(mapping).toMatchObject({ amount: 4, debit: null, credit: null });
  });

  it('are one amount column beside an occasional balance', async () => {
    const { mapping } = await readHeaderlessRows([
      'Opening balance,,99.00',
      'Cafe,-4.50,',
      'Acme,9.00,103.50',
    ]);

    expect(mapping).toMatchObject({ amount: 2, debit: null, credit: null });
  });
});
