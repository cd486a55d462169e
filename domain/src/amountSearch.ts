import { formatDecimalAmount, parseAmountCents } from './money';

/** Returns the form in which an amount is searched: no sign and no grouping, such as `1234.50`. */
export function formatAmountKey(amountCents: number): string {
  return formatDecimalAmount(Math.abs(amountCents));
}

/** Matches a complete amount in any notation, and the start of one that is still being typed. Signs are ignored. */
export function buildAmountPredicate(text: string): (amountKey: string) => boolean {
  // `1,200` and `1.200` both mean 1200, because no amount has three decimals.
  const parsed = parseAmountCents(text, { decimalSeparator: text.includes(',') ? '.' : ',' });
  const exactKey = parsed.isValid ? formatAmountKey(parsed.amountCents) : null;
  const prefix = text.replace(/^[-+\u2212$€£]+|,/g, '');
  const isNumericPrefix = /^\d/.test(prefix);
  return amountKey => amountKey === exactKey || (isNumericPrefix && amountKey.startsWith(prefix));
}
