import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EMPTY_FILTER, isFilterEmpty, type TransactionFilter } from '@footing/domain/transactions/search';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { selectLoadStatus } from '../../store/selectors/recordSelectors';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { FilterPill } from '../common/FilterPill';
import { Notice } from '../common/Notice';
import { MonthFilter } from './MonthFilter';

interface ResultsHeaderProps {
  filter: TransactionFilter;
  resultCount: number;
  onFilterChange: (change: Partial<TransactionFilter>) => void;
}

/** The filters that scroll away with the list, and what the user should know about its results. */
export function ResultsHeader({ filter, resultCount, onFilterChange }: ResultsHeaderProps): ReactElement {
  const { isUncategorizedOnly, isMissingReceiptOnly } = filter;
  const styles = useStyles();
  const { t } = useTranslation(['transactions', 'common']);
  const loadStatus = useAppSelector(state => selectLoadStatus(state, 'transactions'));
  const isNarrow = useIsNarrowLayout();
  const changeMonth = useCallback((month: string | null) => onFilterChange({ month }), [onFilterChange]);
  useAnnouncement(resultCount === 0 ? t('common:noResultsTitle') : null);

  return (
    <View style={styles.header}>
      <MonthFilter month={filter.month} onChange={changeMonth} />
      <View style={styles.filters}>
        <FilterPill
          label={t('uncategorized')}
          isSelected={isUncategorizedOnly}
          onPress={() => onFilterChange({ isUncategorizedOnly: !isUncategorizedOnly })}
        />
        <FilterPill
          label={t('filter.missingReceipt')}
          isSelected={isMissingReceiptOnly}
          onPress={() => onFilterChange({ isMissingReceiptOnly: !isMissingReceiptOnly })}
        />
        {!isFilterEmpty(filter) && resultCount > 0 && (
          <AppText
            aria-live="polite"
            variant="caption"
            color="textSecondary"
            align="right"
            style={styles.count}
          >
            {t('filter.resultCount', { count: resultCount })}
          </AppText>
        )}
      </View>
      {loadStatus !== 'complete' && <Notice tone="neutral" text={t(`incompleteHistory.${loadStatus}`)} />}
      {resultCount === 0 && (
        <EmptyState
          icon={SearchX}
          tone="neutral"
          title={t('common:noResultsTitle')}
          // On a small phone this line would push the button under the tab bar.
          text={isNarrow ? undefined : t('filter.noResultsText')}
          action={{ label: t('filter.clear'), onPress: () => onFilterChange(EMPTY_FILTER) }}
          isCompact
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
  filters: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  count: { flexGrow: 1, paddingRight: spacing.xs },
}));
