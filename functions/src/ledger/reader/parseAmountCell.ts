import { isCurrencyCode } from '@footing/domain/currencies';
import { parseAmountCents, type AmountParseResult, type DecimalSeparator } from '@footing/domain/money';
import { unescapeFormula } from '../spreadsheetText';
import type { Cell } from './types';

const MARKER_PATTERN = /(?<![a-z])(cr|dr)\.?$/i;
const EXPONENT_PATTERN = /^[+-]?\d(\.\d+)?e[+-]?\d{1,2}$/i;
/** The symbols that only one currency uses. */
const CURRENCY_BY_SYMBOL: Record<string, string> = { '€': 'EUR', '£': 'GBP', '₹': 'INR', '₪': 'ILS' };

/** Returns the debit or credit marker that follows an amount, as in `12.50 CR`. */
export function getAmountMarker(cell: Cell): string | undefined {
  return MARKER_PATTERN.exec(String(cell))?.[1]?.toLowerCase();
}

/** A spreadsheet stores 2.675 as the binary fraction 2.67499…, and shows it as 2.68: it reads 15 digits. */
function roundToCents(amount: number): number {
  const absoluteCents = Number((Math.abs(amount) * 100).toPrecision(15));
  return (Math.sign(amount) * Math.round(absoluteCents)) / 100;
}

/** A `DR` marker makes the amount negative. */
export function parseAmountCell(cell: Cell, decimalSeparator?: DecimalSeparator): AmountParseResult {
  if (typeof cell === 'number' || EXPONENT_PATTERN.test(cell)) {
    return parseAmountCents(roundToCents(Number(cell)).toFixed(2));
  }
  const text = unescapeFormula(cell).normalize('NFKC').replace(MARKER_PATTERN, '');
  const result = parseAmountCents(text, { decimalSeparator });
  return result.isValid && getAmountMarker(cell) === 'dr'
    ? { isValid: true, amountCents: -Math.abs(result.amountCents) }
    : result;
}

/** The accounting number format shows zero as a dash. */
export function isDash(cell: Cell): boolean {
  return /^\p{Sc}?\s*\p{Pd}+\s*\p{Sc}?$/u.test(String(cell));
}

export function isAmountCell(cell: Cell): boolean {
  const result = parseAmountCell(cell);
  return result.isValid || result.cause === 'ambiguousSeparator';
}

/** Returns the currency that an amount or a header names, as in `12,50 €` or `Amount (CAD)`. */
export function findCurrency(text: string): string | null {
  const [token] = /\b[A-Z]{3}(?![A-Za-z])|(?<=\d)[A-Z]{3}\b|[€£₹₪]/.exec(text) ?? [];
  if (!token) {
    return /\beuros?\b/i.test(text) ? 'EUR' : null;
  }
  return isCurrencyCode(token) ? token : (CURRENCY_BY_SYMBOL[token] ?? null);
}
