import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import { filterTransactions, type TransactionFilter } from '@footing/domain/transactions/search';
import type { Transaction } from '@footing/domain/transactions/types';
import type { TransactionSelection } from '../../hooks/transactions/useTransactionSelection';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { selectReceiptPredicate, selectTransactions } from '../../store/selectors/transactionSelectors';
import { FirstLoadFade } from '../sync/FirstLoadFade';
import { NoTransactionsState } from './NoTransactionsState';
import { ResultsHeader } from './ResultsHeader';
import { TransactionList } from './TransactionList';
import { TransactionRow } from './TransactionRow';

interface FilteredTransactionsProps {
  filter: TransactionFilter;
  selection: TransactionSelection;
  onFilterChange: (change: Partial<TransactionFilter>) => void;
}

/** The transactions that match `filter`, grouped by day. */
export function FilteredTransactions(props: FilteredTransactionsProps): ReactElement {
  // An edit shows on the detail screen before this list, which is under it, renders.
  const transactions = useDeferredValue(useAppSelector(selectTransactions));
  const hasSkeleton = useAppSelector(
    state => transactions.length === 0 && selectLoadStatus(state, 'transactions') === 'loading',
  );

  return (
    <FirstLoadFade collection="transactions" hasSkeleton={hasSkeleton}>
      <FilterResults {...props} transactions={transactions} />
    </FirstLoadFade>
  );
}

const FilterResults = memo(function FilterResultsView({
  transactions,
  filter,
  selection,
  onFilterChange,
}: FilteredTransactionsProps & { transactions: Transaction[] }): ReactElement {
  const { selectedIds, pressRow } = selection;
  const hasReceipt = useAppSelector(selectReceiptPredicate);
  const results = useMemo(
    () => filterTransactions(transactions, filter, hasReceipt),
    [transactions, filter, hasReceipt],
  );

  const renderItem = useCallback<ListRenderItem<Transaction>>(
    ({ item, index }) => (
      <TransactionRow
        transaction={item}
        isFirstOfDay={results[index - 1]?.date !== item.date}
        isLastOfDay={results[index + 1]?.date !== item.date}
        isSelected={selectedIds?.has(item.id)}
        onPress={pressRow}
      />
    ),
    [results, selectedIds, pressRow],
  );

  return (
    <TransactionList
      transactions={results}
      renderItem={renderItem}
      selection={selection}
      resetKey={filter}
      header={
        transactions.length === 0 ? (
          <NoTransactionsState />
        ) : (
          <ResultsHeader filter={filter} resultCount={results.length} onFilterChange={onFilterChange} />
        )
      }
    />
  );
});
