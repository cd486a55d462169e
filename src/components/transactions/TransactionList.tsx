import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import type { Transaction } from '@footing/domain/transactions/types';
import type { TransactionSelection } from '../../hooks/transactions/useTransactionSelection';
import { useDrawDistance } from '../../hooks/useDrawDistance';
import { createStyles } from '../../theme/createStyles';
import { useRefreshControl } from '../sync/useRefreshControl';
import { SelectionBar } from './SelectionBar';

// FlashList lays out every item that it is given, so it gets a prefix that doubles as the user scrolls.
const INITIAL_ROW_COUNT = 200;
const KEEP_SCROLL_OFFSET = { disabled: true };

interface TransactionListProps {
  transactions: readonly Transaction[];
  renderItem: ListRenderItem<Transaction>;
  selection: TransactionSelection;
  header?: ReactElement;
  /** The list returns to its start when this value changes. */
  resetKey?: unknown;
}

function getItemKey(transaction: Transaction): string {
  return transaction.id;
}

/** A virtualized list of transactions with pull to refresh, and the bulk actions in selection mode. */
export function TransactionList({
  transactions,
  renderItem,
  selection,
  header,
  resetKey,
}: TransactionListProps): ReactElement {
  const styles = useStyles();
  const drawDistanceProps = useDrawDistance();
  const listRef = useRef<FlashListRef<Transaction>>(null);
  const refreshControl = useRefreshControl();
  const [prefix, setPrefix] = useState({ resetKey, rowCount: INITIAL_ROW_COUNT });
  const rowCount = prefix.resetKey === resetKey ? prefix.rowCount : INITIAL_ROW_COUNT;
  const rows = useMemo(() => transactions.slice(0, rowCount), [transactions, rowCount]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  function extendPrefix(): void {
    if (rowCount < transactions.length) {
      setPrefix({ resetKey, rowCount: 2 * rowCount });
    }
  }

  return (
    <>
      <FlashList
        {...drawDistanceProps}
        ref={listRef}
        data={rows}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={extendPrefix}
        onEndReachedThreshold={4}
        contentContainerStyle={styles.content}
      />
      {selection.selectedIds && (
        <SelectionBar
          listedTransactions={transactions}
          selectedIds={selection.selectedIds}
          onChange={selection.setSelectedIds}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ layout }) => ({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.scrollEndPadding },
}));
