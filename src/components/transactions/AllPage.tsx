import { memo, useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EMPTY_FILTER, type TransactionFilter } from '@footing/domain/transactions/search';
import type { TransactionSelection } from '../../hooks/transactions/useTransactionSelection';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { RootState } from '../../store/createAppStore';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { selectTransactions } from '../../store/selectors/transactionSelectors';
import { createStyles } from '../../theme/createStyles';
import { SearchField } from '../common/SearchField';
import { FilteredTransactions } from './FilteredTransactions';

/** The empty, offline and error states have nothing to search, and need the field's space on a small phone. */
function selectIsSearchable(state: RootState): boolean {
  return selectTransactions(state).length > 0 || selectLoadStatus(state, 'transactions') === 'loading';
}

export const AllPage = memo(function AllPageView({
  selection,
}: {
  selection: TransactionSelection;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('transactions');
  const isSearchable = useAppSelector(selectIsSearchable);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // The field shows a keystroke at once, and a newer one interrupts the rendering of the results.
  const deferredFilter = useDeferredValue(filter);
  const appliedFilter = filter.query === '' ? filter : deferredFilter;

  const changeFilter = useCallback(
    (change: Partial<TransactionFilter>) => setFilter(current => ({ ...current, ...change })),
    [],
  );

  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <SearchField
            value={filter.query}
            placeholder={t('filter.searchPlaceholder')}
            onChangeText={query => changeFilter({ query })}
          />
        </View>
      )}
      <FilteredTransactions filter={appliedFilter} selection={selection} onFilterChange={changeFilter} />
    </>
  );
});

const useStyles = createStyles(({ layout, spacing }) => ({
  search: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.xs },
}));
