import { memo, useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EMPTY_FILTER, type TransactionFilter } from '@footing/domain/transactions/search';
import type { TransactionSelection } from '../../hooks/transactions/useTransactionSelection';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectTransactions } from '../../store/selectors/transactionSelectors';
import { createStyles } from '../../theme/createStyles';
import { SearchField } from '../common/SearchField';
import { FilteredTransactions } from './FilteredTransactions';
import { MonthFilter } from './MonthFilter';

export const AllPage = memo(function AllPageView({
  selection,
}: {
  selection: TransactionSelection;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('transactions');
  const hasTransactions = useAppSelector(state => selectTransactions(state).length > 0);
  const [filter, setFilter] = useState(EMPTY_FILTER);
  // The field shows a keystroke at once, and a newer one interrupts the rendering of the results.
  const deferredFilter = useDeferredValue(filter);
  const appliedFilter = filter.query === '' ? filter : deferredFilter;

  const changeFilter = useCallback(
    (change: Partial<TransactionFilter>) => setFilter(current => ({ ...current, ...change })),
    [],
  );
  const changeMonth = useCallback((month: string | null) => changeFilter({ month }), [changeFilter]);

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          value={filter.query}
          placeholder={t('filter.searchPlaceholder')}
          onChangeText={query => changeFilter({ query })}
        />
        {hasTransactions && <MonthFilter month={filter.month} onChange={changeMonth} />}
      </View>
      <FilteredTransactions filter={appliedFilter} selection={selection} onFilterChange={changeFilter} />
    </>
  );
});

const useStyles = createStyles(({ layout, spacing }) => ({
  controls: { gap: spacing.md, paddingHorizontal: layout.screenPadding, paddingBottom: spacing.xs },
}));
