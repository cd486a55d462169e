import { buildCsv } from '../../../../dev/fixtures/ledgerFiles';
import { readLedger } from './readLedger';

function readFile(headers, ...rows) {
  return readLedger(buildCsv(`Date,Payee,${headers}`, ...rows.map(cells => `2026-03-14,Hotel,${cells}`)), {
    currency: 'USD',
  });
}

describe('a purchase in a foreign currency', () => {
  it.each([
    ['Currency,Debit (USD),Credit (USD)', 'EUR,110.00,'],
    ['Amount,Currency,Exchange Rate,Foreign Amount', '-110.00,EUR,1.10,-100.00'],
    ['Amount,Currency,Original Amount,Original Currency', '-110.00,USD,-100.00,EUR'],
    ['Transaction Amount,Transaction Currency,Billing Amount,Billing Currency', '-15000,JPY,-110.00,USD'],
  ])('has the amount and currency that the account was charged under %p', async (headers, cells) => {
    expect((await readFile(headers, cells)).rows).toMatchObject([{ amountCents: -11_000, currency: 'USD' }]);
  });

  it('takes its currency from the column that is named like its amount', async () => {
    const { rows } = await readFile('Transaction Amount,Transaction Currency', '-15000,JPY');

    expect(rows).toMatchObject([{ currency: 'JPY' }]);
  });

  it('leads to a question when one currency column stands beside two amounts', async () => {
    const { questions } = await readFile('Amount,Foreign Amount,Currency', '-110.00,-100.00,EUR');

    expect(questions).toContainEqual(expect.objectContaining({ kind: 'columnMapping', isOpen: true }));
  });

  it('keeps a currency that the domestic purchases have too', async () => {
    const { rows } = await readFile('Amount,Currency,Foreign Amount', '-150.00,CAD,-100.00', '-5.00,CAD,');

    expect(rows).toMatchObject([{ currency: 'CAD' }, { currency: 'CAD' }]);
  });
});

describe('a column with an unknown header', () => {
  it('is suggested as the currency when every row holds one currency code', async () => {
    const reading = await readLedger(buildCsv('Date,Payee,Amount,Unit', '2026-03-14,Cafe,-4.50,CHF'));

    expect(reading.rows).toMatchObject([{ currency: 'CHF' }]);
    expect(reading.questions[0]).toMatchObject({ kind: 'columnMapping', isOpen: true });
  });

  it('is not the currency when it holds a name that spells a currency code', async () => {
    const { rows } = await readLedger(buildCsv('Date,Payee,Amount,Employee', '2026-03-14,Cafe,-4.50,Bob'));

    expect(rows).toMatchObject([{ currency: null }]);
  });
});
