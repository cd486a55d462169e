import CheckCheck from 'lucide-react-native/icons/check-check';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CompanySummary } from '@footing/domain/companies/types';
import { EmptyState } from '../../components/common/EmptyState';
import { FilterPills } from '../../components/common/FilterPills';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { CompanySummaryList } from '../../components/company/CompanySummaryList';
import { CompanyTabHeader } from '../../components/company/CompanyTabHeader';
import { ConversationRow } from '../../components/messages/ConversationRow';
import { useCompanySearch } from '../../hooks/company/useCompanySearch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrentSummaries } from '../../store/selectors/summarySelectors';
import { createStyles } from '../../theme/createStyles';

function hasUnreadMessages(summary: CompanySummary): boolean {
  return summary.unreadMessageCount > 0;
}

function getLastMessageTime(summary: CompanySummary): number {
  return summary.lastMessage?.createdAt ?? 0;
}

/** The Messages tab of staff: one conversation for each company, the most recent first. */
export function ConversationListScreen(): ReactElement {
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles();
  const summaries = useAppSelector(selectCurrentSummaries);
  const { query, setQuery, hasQuery, matches } = useCompanySearch(summaries);
  const [filter, setFilter] = useState<'all' | 'unread'>('all');

  const sections = useMemo(() => {
    const rows = matches
      .filter(summary => filter === 'all' || hasUnreadMessages(summary))
      .sort((left, right) => getLastMessageTime(right) - getLastMessageTime(left));
    return [{ rows }];
  }, [matches, filter]);

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen hasTabBar header={<CompanyTabHeader title={t('title')} isAllCompanies />}>
      <View style={styles.filters}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('list.search')} />
        <FilterPills
          options={[
            { value: 'all', label: t('common:all') },
            { value: 'unread', label: t('list.unread'), count: summaries.filter(hasUnreadMessages).length },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <CompanySummaryList
        sections={sections}
        renderRow={summary => <ConversationRow summary={summary} />}
        hasQuery={hasQuery}
        onShowAll={clearFilters}
        emptyState={
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title={t('list.allReadTitle')}
            text={t('list.allReadText')}
            action={{ label: t('common:showAll'), onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  filters: { gap: spacing.md, paddingHorizontal: layout.screenPadding, paddingBottom: spacing.md },
}));
