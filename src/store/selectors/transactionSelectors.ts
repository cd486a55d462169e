import { shallowEqual } from 'react-redux';
import type { Classifications } from '@footing/domain/transactions/classifications';
import { getMonth } from '@footing/domain/transactions/search';
import type { FlagState, Transaction } from '@footing/domain/transactions/types';
import type { RootState } from '../createAppStore';
import { selectCurrency, selectIsReadOnly, selectIsStaff } from './accountSelectors';
import { createAppSelector } from './createAppSelector';
import { selectRecords } from './recordSelectors';
import { selectOpenFlags } from './summarySelectors';

const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

/** Newest first. */
export function selectTransactions(state: RootState): Transaction[] {
  return selectRecords(state, 'transactions');
}

/** Whether the user can add, import, flag and resolve transactions. */
export function selectCanManageTransactions(state: RootState): boolean {
  return selectIsStaff(state) && !selectIsReadOnly(state);
}

/** The state in which a flag waits on this user. */
export function selectActionableFlagState(state: RootState): Extract<FlagState, 'flagged' | 'answered'> {
  return selectIsStaff(state) ? 'answered' : 'flagged';
}

export const selectActionableFlags = createAppSelector(
  [selectOpenFlags, selectActionableFlagState],
  (openFlags, flagState) => openFlags.filter(transaction => transaction.flagState === flagState),
);

/** The open flags, with those that wait on this user first. */
export const selectOrderedFlags = createAppSelector(
  [selectOpenFlags, selectActionableFlags, selectActionableFlagState],
  (openFlags, actionableFlags, flagState) => [
    ...actionableFlags,
    ...openFlags.filter(transaction => transaction.flagState !== flagState),
  ],
);

/** The months that have transactions, as `YYYY-MM`, newest first. */
export const selectTransactionMonths = createAppSelector(
  [selectTransactions],
  transactions => {
    const months: string[] = [];
    let month: string | null = null;
    for (const transaction of transactions) {
      if (month === null || !transaction.date.startsWith(month)) {
        month = getMonth(transaction);
        months.push(month);
      }
    }
    return months;
  },
  KEEP_EQUAL_RESULT,
);

/** The most recently used account comes first. */
function listAccountNames(transactions: Transaction[]): string[] {
  return [...new Set(transactions.map(transaction => transaction.account))];
}

export const selectAccountNames = createAppSelector(
  [selectTransactions],
  listAccountNames,
  KEEP_EQUAL_RESULT,
);

/** The accounts that suit a manual transaction, which is always in the company's currency. */
export const selectCompanyCurrencyAccountNames = createAppSelector(
  [selectTransactions, selectCurrency],
  (transactions, currency) =>
    listAccountNames(transactions.filter(transaction => transaction.currency === currency)),
  KEEP_EQUAL_RESULT,
);

export const selectClassifications = createAppSelector(
  [state => selectRecords(state, 'categories'), state => selectRecords(state, 'dimensions')],
  (categories, dimensions): Classifications => ({ categories, dimensions }),
);

/** Returns a test for a linked document, which includes one that is still uploading. */
export const selectReceiptPredicate = createAppSelector(
  [state => selectRecords(state, 'documents')],
  documents => {
    const linkedIds = new Set(documents.map(document => document.transactionId));
    return (transaction: Transaction): boolean =>
      transaction.receiptIds.length > 0 || linkedIds.has(transaction.id);
  },
);

export function selectHasReceipt(state: RootState, transaction: Transaction): boolean {
  return selectReceiptPredicate(state)(transaction);
}
