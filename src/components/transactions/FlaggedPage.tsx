import type { ListRenderItem } from '@shopify/flash-list';
import FlagOff from 'lucide-react-native/icons/flag-off';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FlagState, Transaction } from '@footing/domain/transactions/types';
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
import { FilterPills } from '../common/FilterPills';
import { SectionLabel } from '../common/SectionLabel';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';
import { FlaggedCard } from './FlaggedCard';
import { ReviewAllCard } from './ReviewAllCard';
import { TransactionList } from './TransactionList';

interface FlaggedPageProps {
  selection: TransactionSelection;
  /** Set by the work queue. The flags that wait on the user come first anyway, so only the other state hides rows. */
  flagFilter: FlagState | null;
  onClearFilter: () => void;
  onShowAll: () => void;
}

export function FlaggedPage({
  selection,
  flagFilter,
  onClearFilter,
  onShowAll,
}: FlaggedPageProps): ReactElement {
  const { selectedIds, pressRow } = selection;
  const { t } = useTranslation('transactions');
  const flags = useAppSelector(selectOrderedFlags);
  const flagState = useAppSelector(selectActionableFlagState);
  const actionableCount = useAppSelector(state => selectActionableFlags(state).length);
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'transactions', 'priority'));
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const isFiltered = flagFilter !== null && flagFilter !== flagState && flags.length > actionableCount;
  const listedFlags = useMemo(
    () => (isFiltered ? flags.slice(actionableCount) : flags),
    [flags, actionableCount, isFiltered],
  );

  const renderItem = useCallback<ListRenderItem<Transaction>>(
    ({ item, index }) => (
      <>
        {index === actionableCount && !isFiltered && (
          <SectionLabel isInList style={styles.sectionLabel}>
            {t(`flags.${flagState}.otherSection`)}
          </SectionLabel>
        )}
        <FlaggedCard transaction={item} isSelected={selectedIds?.has(item.id)} onPress={pressRow} />
      </>
    ),
    [actionableCount, flagState, isFiltered, pressRow, selectedIds, t],
  );

  function renderHeader(): ReactElement | undefined {
    if (isFiltered) {
      return (
        <View style={styles.filter}>
          <FilterPills
            options={[
              { value: null, label: t('flags.allFlagged'), count: flags.length },
              { value: flagFilter, label: t(`flags.${flagState}.otherSection`), count: listedFlags.length },
            ]}
            value={flagFilter}
            onChange={value => value === null && onClearFilter()}
          />
        </View>
      );
    }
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
      transactions={listedFlags}
      resetKey={flagFilter}
      renderItem={renderItem}
      selection={selection}
      header={renderHeader()}
    />
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: 4, paddingBottom: 12 },
  sectionLabel: { paddingTop: 6 },
  onlyContent: { paddingTop: 96 },
});
