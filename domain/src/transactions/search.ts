import { buildAmountPredicate, formatAmountKey } from '../amountSearch';
import { normalizeSearchText } from '../searchText';
import type { Transaction } from './types';

export interface TransactionFilter {
  query: string;
  /** `YYYY-MM`, or null for every month. */
  month: string | null;
  isUncategorizedOnly: boolean;
  isMissingReceiptOnly: boolean;
}

export const EMPTY_FILTER: TransactionFilter = {
  query: '',
  month: null,
  isUncategorizedOnly: false,
  isMissingReceiptOnly: false,
};

interface SearchKeys {
  payee: string;
  description: string;
  amount: string;
}

// Records are immutable, so a changed record is a new key.
const searchKeysByRecord = new WeakMap<Transaction, SearchKeys>();

export function getSearchKeys(transaction: Transaction): SearchKeys {
  let searchKeys = searchKeysByRecord.get(transaction);
  if (!searchKeys) {
    searchKeys = {
      payee: normalizeSearchText(transaction.payee),
      description: normalizeSearchText(transaction.description),
      amount: formatAmountKey(transaction.amountCents),
    };
    searchKeysByRecord.set(transaction, searchKeys);
  }
  return searchKeys;
}

type TransactionPredicate = (transaction: Transaction) => boolean;

function buildTermPredicate(term: string): (searchKeys: SearchKeys) => boolean {
  const matchesAmount = buildAmountPredicate(term);
  return ({ payee, description, amount }) =>
    payee.includes(term) || description.includes(term) || matchesAmount(amount);
}

function buildQueryPredicate(query: string): TransactionPredicate {
  const termPredicates = query.split(' ').map(buildTermPredicate);
  // An amount such as `1 234,56 €` spans several terms.
  const matchesAmount = buildAmountPredicate(query);
  return transaction => {
    const searchKeys = getSearchKeys(transaction);
    return termPredicates.every(matchesTerm => matchesTerm(searchKeys)) || matchesAmount(searchKeys.amount);
  };
}

export function getMonth(transaction: Transaction): string {
  return transaction.date.slice(0, 7);
}

export function isFilterEmpty({
  query,
  month,
  isUncategorizedOnly,
  isMissingReceiptOnly,
}: TransactionFilter): boolean {
  return query.trim() === '' && month === null && !isUncategorizedOnly && !isMissingReceiptOnly;
}

/** Keeps the order of `transactions`. Only an outflow can miss a receipt. */
export function filterTransactions(
  transactions: readonly Transaction[],
  filter: TransactionFilter,
  hasReceipt: TransactionPredicate,
): readonly Transaction[] {
  if (isFilterEmpty(filter)) {
    return transactions;
  }
  const query = normalizeSearchText(filter.query);
  const matchesQuery = buildQueryPredicate(query);
  return transactions.filter(
    transaction =>
      (filter.month === null || transaction.date.startsWith(filter.month)) &&
      (!filter.isUncategorizedOnly || transaction.categoryId === null) &&
      (!filter.isMissingReceiptOnly || (transaction.amountCents < 0 && !hasReceipt(transaction))) &&
      (query === '' || matchesQuery(transaction)),
  );
}
