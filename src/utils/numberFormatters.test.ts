import { createNumberFormatters } from './numberFormatters';

const { formatAmount, formatCount, formatFileSize, formatPercent } = createNumberFormatters('en-US');

describe('formatAmount', () => {
  it('writes an outflow with a minus sign, not a hyphen', () => {
    expect(formatAmount(-1234567890, 'USD')).toBe('\u2212$12,345,678.90');
  });

  it('writes an inflow without a sign', () => {
    expect(formatAmount(12900, 'USD')).toBe('$129.00');
  });

  it('writes a plus before an inflow when showPlus is set', () => {
    expect(formatAmount(12900, 'USD', { showPlus: true })).toBe('+$129.00');
  });

  it.each([0, -0])('writes %d without a sign', amountCents => {
    expect(formatAmount(amountCents, 'USD', { showPlus: true })).toBe('$0.00');
  });

  it.each([
    ['JPY', '¥129.50'],
    ['KWD', 'KWD\u00a0129.50'],
  ])('shows two decimals for %s', (currency, expected) => {
    expect(formatAmount(12950, currency)).toBe(expected);
  });

  it('follows the locale', () => {
    expect(createNumberFormatters('de-DE').formatAmount(-123456, 'EUR')).toBe('−1.234,56\u00a0€');
  });
});

describe('formatFileSize', () => {
  it.each([
    [1, '1 KB'],
    [184 * 1024, '184 KB'],
    [1023 * 1024, '1 MB'],
    [1_250_000, '1.2 MB'],
    [25 * 1024 * 1024, '25 MB'],
  ])('writes %d bytes as %s', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });

  it('shows one byte over 25 MB as more than 25 MB', () => {
    expect(formatFileSize(25 * 1024 * 1024 + 1)).toBe('25.1 MB');
  });
});

describe('formatCount', () => {
  it('groups thousands', () => {
    expect(formatCount(10000)).toBe('10,000');
  });
});

describe('formatPercent', () => {
  it('rounds to a whole percentage', () => {
    expect(formatPercent(0.617)).toBe('62%');
  });
});
