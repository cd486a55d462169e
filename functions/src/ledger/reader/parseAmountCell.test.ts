import fc from 'fast-check';
import { parseAmountCell } from './parseAmountCell';

const amountsCents = fc.integer({ min: -99_999_999_999, max: 99_999_999_999 });

describe('parseAmountCell', () => {
  it.each([
    [0.1 + 0.2, 30],
    [-5.35 / 2, -268],
    [1.15 * 0.1, 12],
    [0.3 - (0.1 + 0.2), 0],
    ['-1.549E+01', -1549],
    ['12.50 DR', -1250],
    ['12.50CR', 1250],
    ['12.50 IDR', 1250],
    ['１２．５０', 1250],
    ["'-12.50", -1250],
  ])('reads %p as %p cents', (cell, amountCents) => {
    expect(parseAmountCell(cell)).toEqual({ isValid: true, amountCents });
  });

  it('round-trips numeric cells', () => {
    fc.assert(
      fc.property(amountsCents, amountCents => {
        expect(parseAmountCell(amountCents / 100)).toEqual({ isValid: true, amountCents });
      }),
      { seed: 7, numRuns: 1000 },
    );
  });

  it.each([
    ['en-US', 'USD'],
    ['en-IN', 'INR'],
    ['de-DE', 'EUR'],
    ['de-CH', 'CHF'],
    ['fr-FR', 'EUR'],
    ['pt-BR', 'BRL'],
    ['sv-SE', 'SEK'],
  ])('round-trips the accounting format of %s', (locale, currency) => {
    const formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencySign: 'accounting',
    });

    fc.assert(
      fc.property(amountsCents, amountCents => {
        expect(parseAmountCell(formatter.format(amountCents / 100))).toEqual({ isValid: true, amountCents });
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
