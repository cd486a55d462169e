import type { ListRenderItem } from '@shopify/flash-list';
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
import { FilterPills } from '../common/FilterPills';
import { SectionLabel } from '../common/SectionLabel';
import { FirstLoadFade } from '../sync/FirstLoadFade';
import { FlaggedCard } from './FlaggedCard';
import { NoFlagsState } from './NoFlagsState';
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
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const hasSkeleton = useAppSelector(
    state => flags.length === 0 && selectLoadStatus(state, 'transactions', 'priority') === 'loading',
  );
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
    return <NoFlagsState isOnlyContent={flags.length === 0} onShowAll={onShowAll} />;
  }

  return (
    <FirstLoadFade collection="transactions" hasSkeleton={hasSkeleton}>
      <TransactionList
        transactions={listedFlags}
        resetKey={flagFilter}
        renderItem={renderItem}
        selection={selection}
        header={renderHeader()}
      />
    </FirstLoadFade>
  );
}

const styles = StyleSheet.create({
  filter: { paddingTop: 4, paddingBottom: 12 },
  sectionLabel: { paddingTop: 6 },
});
