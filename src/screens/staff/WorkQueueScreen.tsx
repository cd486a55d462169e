import CheckCheck from 'lucide-react-native/icons/check-check';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { buildQueueSections, type QueueFilter } from '@footing/domain/staff/workQueue';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { CompanySummaryList } from '../../components/company/CompanySummaryList';
import { CompanyTabHeader } from '../../components/company/CompanyTabHeader';
import { QueueMenu } from '../../components/staff/QueueMenu';
import { QueueRow } from '../../components/staff/QueueRow';
import { QueueToolbar } from '../../components/staff/QueueToolbar';
import { QueueTotalsCard } from '../../components/staff/QueueTotalsCard';
import { useCompanySearch } from '../../hooks/company/useCompanySearch';
import { useGreeting } from '../../hooks/home/useGreeting';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useOpenQueueList } from '../../hooks/staff/useOpenQueueList';
import { useReminders } from '../../hooks/staff/useReminders';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsAdmin } from '../../store/selectors/accountSelectors';
import { selectCurrentSummaries } from '../../store/selectors/summarySelectors';
import { createStyles } from '../../theme/createStyles';

/** The Home of staff: every company, by whose turn it is. */
export function WorkQueueScreen(): ReactElement {
  const { t } = useTranslation('staff');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const greeting = useGreeting();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const isAdmin = useAppSelector(selectIsAdmin);
  const summaries = useAppSelector(selectCurrentSummaries);
  const { query, setQuery, hasQuery, matches } = useCompanySearch(summaries);
  const { sendingCompanyIds, sendReminder } = useReminders();
  const openList = useOpenQueueList();
  const [selectedFilter, setSelectedFilter] = useState<QueueFilter | null>(null);
  const [menu, setMenu] = useState({ companyId: '', isVisible: false });
  const menuSummary = summaries.find(summary => summary.companyId === menu.companyId);
  // A search covers every company, and hides the totals card so that its results fit above the keyboard.
  const filter = hasQuery ? null : selectedFilter;

  const sections = useMemo(
    () =>
      buildQueueSections(matches, filter, today).map(section => ({
        label: t(`queue.sections.${section.name}`),
        rows: section.summaries,
      })),
    [matches, filter, today, t],
  );
  const openMenu = useCallback((companyId: string) => {
    Keyboard.dismiss();
    setMenu({ companyId, isVisible: true });
  }, []);

  const companyProps = { today, onOpenList: openList, onRemind: sendReminder };
  const adminButton = isAdmin && (
    <Button size="small" variant="soft" label={t('admin')} onPress={() => navigation.navigate('Admin')} />
  );

  return (
    <Screen hasTabBar header={<CompanyTabHeader title={greeting} isAllCompanies actions={adminButton} />}>
      <CompanySummaryList
        sections={sections}
        header={
          <View style={styles.header}>
            <View style={hasQuery && styles.hidden}>
              <QueueTotalsCard
                summaries={summaries}
                today={today}
                filter={filter}
                onFilterChange={setSelectedFilter}
              />
            </View>
            <QueueToolbar companyCount={summaries.length} query={query} onQueryChange={setQuery} />
          </View>
        }
        renderRow={summary => (
          <QueueRow
            {...companyProps}
            summary={summary}
            filter={filter}
            isNarrow={isNarrow}
            isSendingReminder={sendingCompanyIds.includes(summary.companyId)}
            onOpenMenu={openMenu}
          />
        )}
        hasQuery={hasQuery}
        onShowAll={() => setQuery('')}
        emptyState={
          <EmptyState
            icon={CheckCheck}
            tone="success"
            title={t('queue.emptyFilterTitle')}
            text={filter ? t(`queue.emptyFilterText.${filter}`) : undefined}
            action={{ label: t('showAll'), onPress: () => setSelectedFilter(null) }}
          />
        }
      />
      {menuSummary && (
        <QueueMenu
          {...companyProps}
          summary={menuSummary}
          isSendingReminder={sendingCompanyIds.includes(menu.companyId)}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md },
  // The card stays mounted, so ending a search does not add up every company again.
  hidden: { display: 'none' },
}));
