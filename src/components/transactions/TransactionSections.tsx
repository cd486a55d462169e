import { memo, type ReactElement } from 'react';
import type { Transaction } from '@footing/domain/transactions/types';
import { TransactionReceipts } from '../documents/TransactionReceipts';
import { TransactionFields } from './TransactionFields';
import { TransactionHistory } from './TransactionHistory';

/** The part of the detail screen under the question. Memoized, so that typing an answer does not render it. */
export const TransactionSections = memo(function TransactionSectionsView({
  transaction,
}: {
  transaction: Transaction;
}): ReactElement {
  return (
    <>
      <TransactionFields transaction={transaction} />
      <TransactionReceipts transactionId={transaction.id} />
      <TransactionHistory transaction={transaction} />
    </>
  );
});
