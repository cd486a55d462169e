import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMPTY_FILTER, filterTransactions } from '@footing/domain/transactions/search';
import type { Transaction } from '@footing/domain/transactions/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { selectTransactions } from '../../store/selectors/transactionSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { BottomSheet } from '../common/BottomSheet';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SearchableList } from '../common/SearchableList';
import type { SheetProps } from '../common/types';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';
import { PayeeMark } from '../transactions/PayeeMark';
import { TransactionAmount } from '../transactions/TransactionAmount';

interface TransactionPickerSheetProps extends SheetProps {
  onSelect: (transactionId: string) => void;
}

function hasReceipt(transaction: Transaction): boolean {
  return transaction.receiptIds.length > 0;
}

export function TransactionPickerSheet({
  onSelect,
  ...sheetProps
}: TransactionPickerSheetProps): ReactElement {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormatters();
  const transactions = useAppSelector(selectTransactions);
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'transactions'));
  const searchTransactions = useCallback(
    (query: string) => filterTransactions(transactions, { ...EMPTY_FILTER, query }, hasReceipt),
    [transactions],
  );

  function renderTransaction(transaction: Transaction): ReactElement {
    const { id, payee, date } = transaction;
    return (
      <ListRow
        title={payee}
        subtitle={joinDetails([formatDate(date), hasReceipt(transaction) && t('link.hasReceipt')])}
        titleLines={1}
        leading={<PayeeMark payee={payee} />}
        trailing={<TransactionAmount transaction={transaction} />}
        onPress={() => {
          sheetProps.onClose();
          onSelect(id);
        }}
      />
    );
  }

  return (
    <BottomSheet {...sheetProps} title={t('link.transactionSheetTitle')} isFullHeight>
      {transactions.length > 0 && loadStatus !== 'complete' && (
        <Notice tone="neutral" text={t('link.historyLoading')} />
      )}
      {transactions.length > 0 ? (
        <SearchableList
          searchPlaceholder={t('link.searchTransactions')}
          searchItems={searchTransactions}
          getItemKey={transaction => transaction.id}
          renderItem={renderTransaction}
        />
      ) : (
        <LoadPlaceholder status={loadStatus}>
          <EmptyState
            icon={ArrowLeftRight}
            tone="neutral"
            title={t('link.noTransactionsTitle')}
            text={t('link.noTransactionsText')}
          />
        </LoadPlaceholder>
      )}
    </BottomSheet>
  );
}
