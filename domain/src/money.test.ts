import fc from 'fast-check';
import { formatDecimalAmount, inferDecimalSeparator, MAX_AMOUNT_CENTS, parseAmountCents } from './money';

const PROPERTY_OPTIONS = { seed: 20240304, numRuns: 300 };
const amountCentsArbitrary = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });

describe('parseAmountCents', () => {
  it.each([
    ['-110.7 €', -11070],
    ['($30.00)', -3000],
    ['65.02', 6502],
    ['1.234,56', 123456],
    ['$.23', 23],
    ['12.50-', -1250],
    ['\u22125', -500],
    ['+ 18,500.00', 1850000],
    ['$-4.00', -400],
    ['usd 1\u00a0234,5', 123450],
    ['1\u2019234.50 CHF', 123450],
    ['R$ 5,00', 500],
    ['Rs.50', 5000],
    ['₹1,23,456.70', 12345670],
    ['1,234,567', 123456700],
    ['12.3400', 1234],
    ['5.', 500],
    ['-0.00', 0],
  ])('reads %j as %d cents', (text, amountCents) => {
    expect(parseAmountCents(text)).toEqual({ isValid: true, amountCents });
  });

  it.each([
    ['  ', 'empty'],
    ['see memo', 'unreadable'],
    ['12 Jan', 'unreadable'],
    ['2024-03-04', 'unreadable'],
    ['1,2,3', 'unreadable'],
    ['--4', 'unreadable'],
    ['(4', 'unreadable'],
    ['1e5', 'unreadable'],
    ['12.00 CR', 'unreadable'],
    ['1.234', 'ambiguousSeparator'],
    ['1,234', 'ambiguousSeparator'],
    ['0.123', 'tooManyDecimals'],
    ['1000000000000', 'tooLarge'],
  ])('refuses %j as %s', (text, cause) => {
    expect(parseAmountCents(text)).toEqual({ isValid: false, cause });
  });

  it('resolves ambiguous text with decimalSeparator', () => {
    expect(parseAmountCents('1.234', { decimalSeparator: ',' })).toEqual({
      isValid: true,
      amountCents: 123400,
    });
  });

  it('ignores decimalSeparator for text with one reading', () => {
    expect(parseAmountCents('12,50', { decimalSeparator: '.' })).toEqual({
      isValid: true,
      amountCents: 1250,
    });
  });

  it('round-trips formatDecimalAmount', () => {
    fc.assert(
      fc.property(amountCentsArbitrary, amountCents => {
        expect(parseAmountCents(formatDecimalAmount(amountCents))).toEqual({ isValid: true, amountCents });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['fr-FR', 'EUR'],
    ['de-CH', 'CHF'],
    ['en-IN', 'INR'],
    ['sv-SE', 'SEK'],
  ])('round-trips the accounting format of %s', (locale, currency) => {
    const { format } = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencySign: 'accounting',
    });

    fc.assert(
      fc.property(amountCentsArbitrary, amountCents => {
        expect(parseAmountCents(format(amountCents / 100))).toEqual({ isValid: true, amountCents });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns whole cents or a cause for arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' -+()$e") }), text => {
        const result = parseAmountCents(text);

        expect(result.isValid ? Number.isSafeInteger(result.amountCents) : result.cause).toBeTruthy();
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('inferDecimalSeparator', () => {
  it.each([
    ['12,50', ','],
    ['1,234.50', '.'],
    ['1.234.567', ','],
    ['1.234', null],
    ['1234', null],
    ['n/a', null],
  ])('returns for %j the separator %j', (text, expectedSeparator) => {
    expect(inferDecimalSeparator(text)).toBe(expectedSeparator);
  });
});
