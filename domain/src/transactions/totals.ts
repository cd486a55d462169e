import type { Transaction } from './types';

/** Adds the amounts regardless of direction. A transaction in another currency is left out. */
export function sumAbsoluteCents(transactions: readonly Transaction[], currency: string): number {
  return transactions
    .filter(transaction => transaction.currency === currency)
    .reduce((totalCents, transaction) => totalCents + Math.abs(transaction.amountCents), 0);
}
