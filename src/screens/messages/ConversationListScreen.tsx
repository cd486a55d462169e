import { FlashList } from '@shopify/flash-list';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CompanySummary } from '@footing/domain/companies/types';
import { normalizeSearchText } from '@footing/domain/searchText';
import { EmptyState } from '../../components/common/EmptyState';
import { FilterPills } from '../../components/common/FilterPills';
import { GroupedCell } from '../../components/common/GroupedCell';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SearchField } from '../../components/common/SearchField';
import { CompanyTabHeader } from '../../components/company/CompanyTabHeader';
import { ConversationRow } from '../../components/messages/ConversationRow';
import { useRefreshControl } from '../../components/sync/useRefreshControl';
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
  const refreshControl = useRefreshControl();
  const summaries = useAppSelector(selectCurrentSummaries);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<'all' | 'unread'>('all');

  const matches = useMemo(() => {
    const normalizedQuery = normalizeSearchText(query);
    return summaries
      .filter(summary => filter === 'all' || hasUnreadMessages(summary))
      .filter(summary => normalizeSearchText(summary.companyName).includes(normalizedQuery))
      .sort((left, right) => getLastMessageTime(right) - getLastMessageTime(left));
  }, [summaries, query, filter]);

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  const showAllAction = { label: t('list.showAll'), onPress: clearFilters };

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
      {matches.length === 0 ? (
        <ScreenScrollView>
          {query ? (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('common:noResultsTitle')}
              text={t('common:noResultsText')}
              action={showAllAction}
            />
          ) : (
            <EmptyState
              icon={CheckCheck}
              tone="success"
              title={t('list.allReadTitle')}
              text={t('list.allReadText')}
              action={showAllAction}
            />
          )}
        </ScreenScrollView>
      ) : (
        <FlashList
          data={matches}
          keyExtractor={summary => summary.id}
          renderItem={({ item, index }) => (
            <GroupedCell isFirst={index === 0} isLast={index === matches.length - 1}>
              <ConversationRow summary={item} />
            </GroupedCell>
          )}
          refreshControl={refreshControl}
          // Anchoring on a visible row would hide a conversation that moves above it.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  filters: { gap: spacing.md, paddingHorizontal: layout.screenPadding, paddingBottom: spacing.md },
  list: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.scrollEndPadding },
}));
