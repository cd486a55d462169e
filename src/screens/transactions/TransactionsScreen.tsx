import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { CompanyTabHeader } from '../../components/company/CompanyTabHeader';
import { AllPage } from '../../components/transactions/AllPage';
import { FlaggedPage } from '../../components/transactions/FlaggedPage';
import { TransactionsMenu } from '../../components/transactions/TransactionsMenu';
import { useTransactionSelection } from '../../hooks/transactions/useTransactionSelection';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDependencies } from '../../hooks/useDependencies';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useValueChange } from '../../hooks/useValueChange';
import { useHiddenTabBar } from '../../navigation/tabs/useHiddenTabBar';
import type { TabRouteProps } from '../../navigation/types';
import { selectActiveCompanyId, selectIsStaff } from '../../store/selectors/accountSelectors';
import { selectOpenFlags } from '../../store/selectors/summarySelectors';
import {
  selectActionableFlags,
  selectCanManageTransactions,
} from '../../store/selectors/transactionSelectors';
import { createStyles } from '../../theme/createStyles';

const PAGE_INDEXES = { flagged: 0, all: 1 };

export function TransactionsScreen({ route: { params } }: TabRouteProps<'Transactions'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['transactions', 'common']);
  const { Pager } = useDependencies().views;
  const companyId = useAppSelector(selectActiveCompanyId);
  // Staff follow every open flag. A client's part ends with the answer.
  const flagCount = useAppSelector(
    state => (selectIsStaff(state) ? selectOpenFlags(state) : selectActionableFlags(state)).length,
  );
  const canManage = useAppSelector(selectCanManageTransactions);
  const selection = useTransactionSelection();
  const isSelecting = selection.selectedIds !== null;
  const isNarrow = useIsNarrowLayout();
  const [pageIndex, setPageIndex] = useState(PAGE_INDEXES[params?.page ?? 'flagged']);
  const [flagFilter, setFlagFilter] = useState(params?.flagState ?? null);
  const [isAllPageMounted, setIsAllPageMounted] = useState(false);

  // The selection bar replaces the tab bar. On a small phone the rows also need the space of the segments.
  const hasSegments = !(isSelecting && isNarrow);
  useHiddenTabBar(isSelecting);

  useValueChange(companyId, () => {
    selection.setSelectedIds(null);
    setFlagFilter(null);
  });
  useValueChange(canManage, () => selection.setSelectedIds(null));
  useValueChange(params, () => {
    setPageIndex(params?.page ? PAGE_INDEXES[params.page] : pageIndex);
    setFlagFilter(params?.flagState ?? null);
  });
  if (pageIndex === PAGE_INDEXES.all && !isAllPageMounted) {
    setIsAllPageMounted(true);
  }

  function changePage(newPageIndex: number): void {
    Keyboard.dismiss();
    setPageIndex(newPageIndex);
  }

  return (
    <Screen
      hasTabBar
      header={
        <CompanyTabHeader
          title={t('title')}
          actions={
            <TransactionsMenu
              onStartSelection={() => selection.setSelectedIds(new Set(selection.selectedIds))}
            />
          }
        />
      }
    >
      {hasSegments && (
        <SegmentedControl
          options={[
            { value: PAGE_INDEXES.flagged, label: t('flags.page'), count: flagCount },
            { value: PAGE_INDEXES.all, label: t('common:all') },
          ]}
          value={pageIndex}
          onChange={changePage}
          style={styles.segments}
        />
      )}
      <Pager pageIndex={pageIndex} onPageChange={changePage}>
        <View key="flagged" aria-hidden={pageIndex !== PAGE_INDEXES.flagged} style={styles.page}>
          <FlaggedPage
            key={companyId}
            selection={selection}
            flagFilter={flagFilter}
            onClearFilter={() => setFlagFilter(null)}
            onShowAll={() => changePage(PAGE_INDEXES.all)}
          />
        </View>
        <View key="all" aria-hidden={pageIndex !== PAGE_INDEXES.all} style={styles.page}>
          {isAllPageMounted ? <AllPage key={companyId} selection={selection} /> : null}
        </View>
      </Pager>
    </Screen>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  segments: { marginHorizontal: layout.screenPadding, marginBottom: spacing.md },
  page: { flex: 1 },
}));
