import { isCurrencyCode } from './currencies';

/** 999,999,999,999.99 */
export const MAX_AMOUNT_CENTS = 99_999_999_999_999;

const MAX_AMOUNT_TEXT_LENGTH = 64;

export type DecimalSeparator = '.' | ',';

export type AmountErrorCause = 'empty' | 'unreadable' | 'ambiguousSeparator' | 'tooManyDecimals' | 'tooLarge';

export type AmountParseResult =
  { isValid: true; amountCents: number } | { isValid: false; cause: AmountErrorCause };

export interface AmountParseOptions {
  /** Decides text that has two readings, such as `1.234`. Text with one reading does not depend on it. */
  decimalSeparator?: DecimalSeparator;
}

interface NumberReading {
  decimalSeparator: DecimalSeparator;
  integerDigits: string;
  fractionDigits: string;
}

const DECIMAL_SEPARATORS: readonly DecimalSeparator[] = ['.', ','];

// The integer part is plain digits or digit groups. Inner groups of two digits are Indian grouping.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,' ]\d{2,3})*[,' ]\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.' ]\d{2,3})*[.' ]\d{3})(?:,(\d*))?$/,
};

// The period of an abbreviation such as `Rs.50` belongs to the prefix; that of `$.23` to the number.
const AMOUNT_PATTERN = /^(\D*?(?:kr|fr|rs)\.|\D*?) ?([.,]?\d(?:[\d.,' ]*[\d.,])?)(\D*)$/i;
const CURRENCY_SYMBOL_PATTERN =
  /^(?:[a-z]{0,3}[$£¥฿\u20a0-\u20c0][a-z]{0,3}|(?:kr|s?fr|rs)\.?|r|rm|rp|zł|kč|ft|lei)$/i;
const NEGATIVE_SIGN_LAYOUTS = ['-#', '#-', '(#)', '(-#)'];
const POSITIVE_SIGN_LAYOUTS = ['#', '+#', '#+'];

function splitAmountText(text: string): { numberText: string; isNegative: boolean } | null {
  const normalizedText = text
    .replace(/[\u200e\u200f]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2019\u02bc]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
  const match = normalizedText.length <= MAX_AMOUNT_TEXT_LENGTH && AMOUNT_PATTERN.exec(normalizedText);
  if (!match) {
    return null;
  }
  const [, prefix = '', numberText = '', suffix = ''] = match;
  const currencyTokens = `${prefix} ${suffix}`.match(/[^-+() ]+/g) ?? [];
  if (!currencyTokens.every(token => isCurrencyCode(token) || CURRENCY_SYMBOL_PATTERN.test(token))) {
    return null;
  }
  const signLayout = `${prefix}#${suffix}`.replace(/[^-+()#]/g, '');
  const isNegative = NEGATIVE_SIGN_LAYOUTS.includes(signLayout);
  return isNegative || POSITIVE_SIGN_LAYOUTS.includes(signLayout) ? { numberText, isNegative } : null;
}

function getNumberReadings(numberText: string): NumberReading[] {
  return DECIMAL_SEPARATORS.flatMap(decimalSeparator => {
    const match = NUMBER_PATTERNS[decimalSeparator].exec(numberText);
    if (!match) {
      return [];
    }
    const [, integerText = '', fractionDigits = ''] = match;
    return { decimalSeparator, integerDigits: integerText.replace(/\D/g, ''), fractionDigits };
  });
}

function convertToCents(
  { integerDigits, fractionDigits }: NumberReading,
  isNegative: boolean,
): AmountParseResult {
  if (/[1-9]/.test(fractionDigits.slice(2))) {
    return { isValid: false, cause: 'tooManyDecimals' };
  }
  const absoluteCents = Number(integerDigits + fractionDigits.slice(0, 2).padEnd(2, '0'));
  if (absoluteCents > MAX_AMOUNT_CENTS) {
    return { isValid: false, cause: 'tooLarge' };
  }
  return { isValid: true, amountCents: isNegative && absoluteCents > 0 ? -absoluteCents : absoluteCents };
}

/** Parses an amount as people type it or banks export it, without floating-point arithmetic or rounding. */
export function parseAmountCents(
  text: string,
  { decimalSeparator }: AmountParseOptions = {},
): AmountParseResult {
  if (text.trim() === '') {
    return { isValid: false, cause: 'empty' };
  }
  const parts = splitAmountText(text);
  const readings = parts ? getNumberReadings(parts.numberText) : [];
  if (!parts || readings.length === 0) {
    return { isValid: false, cause: 'unreadable' };
  }
  const isAmbiguous = readings.length > 1 && /[.,]/.test(parts.numberText);
  const reading = isAmbiguous
    ? readings.find(candidate => candidate.decimalSeparator === decimalSeparator)
    : readings[0];
  return reading
    ? convertToCents(reading, parts.isNegative)
    : { isValid: false, cause: 'ambiguousSeparator' };
}

/** Returns the decimal separator that `text` proves, or null if it reads with both or with neither. */
export function inferDecimalSeparator(text: string): DecimalSeparator | null {
  const parts = splitAmountText(text);
  const [reading, otherReading] = parts ? getNumberReadings(parts.numberText) : [];
  return reading && !otherReading ? reading.decimalSeparator : null;
}

/** Returns a decimal without grouping, such as `-1234.50`. */
export function formatDecimalAmount(amountCents: number, decimalSeparator: DecimalSeparator = '.'): string {
  const digits = String(Math.abs(amountCents)).padStart(3, '0');
  return `${amountCents < 0 ? '-' : ''}${digits.slice(0, -2)}${decimalSeparator}${digits.slice(-2)}`;
}
