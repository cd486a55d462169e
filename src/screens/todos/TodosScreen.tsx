import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TodoFilter } from '@footing/domain/todos/todoFilters';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { CompanyTabHeader } from '../../components/company/CompanyTabHeader';
import { CompletedTodosPage } from '../../components/todos/CompletedTodosPage';
import { OpenTodosPage } from '../../components/todos/OpenTodosPage';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDependencies } from '../../hooks/useDependencies';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useValueChange } from '../../hooks/useValueChange';
import type { TabRouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  selectActiveCompanyId,
  selectIsReadOnly,
  selectIsStaff,
} from '../../store/selectors/accountSelectors';
import { selectOpenTodos } from '../../store/selectors/todoSelectors';
import { createStyles } from '../../theme/createStyles';

const OPEN_PAGE_INDEX = 0;
const COMPLETED_PAGE_INDEX = 1;

export function TodosScreen({ route }: TabRouteProps<'Todos'>): ReactElement {
  const { t } = useTranslation('todos');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { Pager } = useDependencies().views;
  const companyId = useAppSelector(selectActiveCompanyId);
  const openCount = useAppSelector(state => selectOpenTodos(state).length);
  const canCreate = useAppSelector(state => selectIsStaff(state) && !selectIsReadOnly(state));
  const hasPainted = useHasPainted();
  const isNarrow = useIsNarrowLayout();
  const [pageIndex, setPageIndex] = useState(OPEN_PAGE_INDEX);
  const [filter, setFilter] = useState<TodoFilter | null>(route.params?.filter ?? null);

  useValueChange(companyId, () => setFilter(null));
  useValueChange(route.params, params => {
    if (params) {
      setPageIndex(OPEN_PAGE_INDEX);
      setFilter(params.filter ?? null);
    }
  });

  function openForm(): void {
    navigation.navigate('TodoForm', {});
  }

  const newButton = isNarrow ? (
    <IconButton icon={Plus} variant="soft" accessibilityLabel={t('newTodo')} onPress={openForm} />
  ) : (
    <Button icon={Plus} size="small" variant="soft" label={t('newTodo')} onPress={openForm} />
  );

  return (
    <Screen
      hasTabBar
      header={<CompanyTabHeader title={t('list.title')} actions={canCreate ? newButton : null} />}
    >
      <SegmentedControl
        options={[
          { value: OPEN_PAGE_INDEX, label: t('list.open'), count: openCount },
          { value: COMPLETED_PAGE_INDEX, label: t('list.completed') },
        ]}
        value={pageIndex}
        onChange={setPageIndex}
        style={styles.segments}
      />
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
        <View key="open" aria-hidden={pageIndex !== OPEN_PAGE_INDEX} style={styles.page}>
          <OpenTodosPage
            filter={filter}
            onFilterChange={setFilter}
            emptyAction={
              canCreate
                ? { label: t('list.createFirst'), onPress: openForm }
                : { label: t('list.showCompleted'), onPress: () => setPageIndex(COMPLETED_PAGE_INDEX) }
            }
          />
        </View>
        <View key="completed" aria-hidden={pageIndex !== COMPLETED_PAGE_INDEX} style={styles.page}>
          {hasPainted && <CompletedTodosPage onShowOpen={() => setPageIndex(OPEN_PAGE_INDEX)} />}
        </View>
      </Pager>
    </Screen>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  segments: { marginHorizontal: layout.screenPadding, marginBottom: spacing.md },
  page: { flex: 1 },
}));
