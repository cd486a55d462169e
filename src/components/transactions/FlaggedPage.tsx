import type { ListRenderItem } from '@shopify/flash-list';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Transaction } from '@footing/domain/transactions/types';
import type { TransactionSelection } from '../../hooks/transactions/useTransactionSelection';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import {
  selectActionableFlags,
  selectActionableFlagState,
  selectOrderedFlags,
} from '../../store/selectors/transactionSelectors';
import { EmptyState } from '../common/EmptyState';
import { SectionLabel } from '../common/SectionLabel';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';
import { FlaggedCard } from './FlaggedCard';
import { ReviewAllCard } from './ReviewAllCard';
import { TransactionList } from './TransactionList';

interface FlaggedPageProps {
  selection: TransactionSelection;
  onShowAll: () => void;
}

export function FlaggedPage({ selection, onShowAll }: FlaggedPageProps): ReactElement {
  const { selectedIds, pressRow } = selection;
  const { t } = useTranslation('transactions');
  const flags = useAppSelector(selectOrderedFlags);
  const flagState = useAppSelector(selectActionableFlagState);
  const actionableCount = useAppSelector(state => selectActionableFlags(state).length);
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'transactions', 'priority'));
  const isReadOnly = useAppSelector(selectIsReadOnly);

  const renderItem = useCallback<ListRenderItem<Transaction>>(
    ({ item, index }) => (
      <>
        {index === actionableCount && (
          <SectionLabel isInList style={styles.sectionLabel}>
            {t(`flags.${flagState}.otherSection`)}
          </SectionLabel>
        )}
        <FlaggedCard transaction={item} isSelected={selectedIds?.has(item.id)} onPress={pressRow} />
      </>
    ),
    [actionableCount, flagState, pressRow, selectedIds, t],
  );

  function renderHeader(): ReactElement | undefined {
    if (actionableCount > 0) {
      return isReadOnly || selectedIds ? undefined : <ReviewAllCard />;
    }
    return (
      <LoadPlaceholder status={loadStatus}>
        <EmptyState
          icon={FlagOff}
          tone="success"
          title={t('flags.emptyTitle')}
          text={t(`flags.${flagState}.emptyText`)}
          action={flags.length === 0 ? { label: t('flags.showAll'), onPress: onShowAll } : undefined}
          isCompact
          style={flags.length === 0 && styles.onlyContent}
        />
      </LoadPlaceholder>
    );
  }

  return (
    <TransactionList
      transactions={flags}
      renderItem={renderItem}
      selection={selection}
      header={renderHeader()}
    />
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingTop: 6 },
  onlyContent: { paddingTop: 96 },
});
