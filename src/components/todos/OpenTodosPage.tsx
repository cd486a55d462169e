import CheckCheck from 'lucide-react-native/icons/check-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isWaitingOnClient, OPEN_TODO_STATUSES } from '@footing/domain/todos/todoStatus';
import type { TodoStatus } from '@footing/domain/todos/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsStaff } from '../../store/selectors/accountSelectors';
import { selectOpenTodos } from '../../store/selectors/todoSelectors';
import { createStyles } from '../../theme/createStyles';
import { EmptyState } from '../common/EmptyState';
import { FilterPills } from '../common/FilterPills';
import type { FilterOption, LabeledAction } from '../common/types';
import { TodoList, type TodoSection } from './TodoList';

interface OpenTodosPageProps {
  /** Null shows every open status. */
  statusFilter: TodoStatus | null;
  onStatusFilterChange: (status: TodoStatus | null) => void;
  /** Offered when there are no open to-dos. */
  emptyAction: LabeledAction;
}

export function OpenTodosPage({
  statusFilter,
  onStatusFilterChange,
  emptyAction,
}: OpenTodosPageProps): ReactElement {
  const { t } = useTranslation(['todos', 'common']);
  const styles = useStyles();
  const isStaff = useAppSelector(selectIsStaff);
  const openTodos = useAppSelector(selectOpenTodos);

  const sections = useMemo((): TodoSection[] => {
    const todos = openTodos.filter(todo => statusFilter === null || todo.status === statusFilter);
    const clientTodos = todos.filter(isWaitingOnClient);
    const staffTodos = todos.filter(todo => !isWaitingOnClient(todo));
    return isStaff
      ? [
          { label: t('list.readyForYou'), todos: staffTodos },
          { label: t('list.waitingOnClient'), todos: clientTodos },
        ]
      : [
          { label: t('list.needsYou'), todos: clientTodos },
          { label: t('list.withAccountant'), todos: staffTodos },
        ];
  }, [openTodos, statusFilter, isStaff, t]);

  const filterOptions: FilterOption<TodoStatus | null>[] = [
    { value: null, label: t('common:all') },
    ...OPEN_TODO_STATUSES.map(status => ({ value: status, label: t(`status.${status}`) })),
  ];
  const emptyState =
    openTodos.length > 0 ? (
      <EmptyState
        icon={ListFilter}
        tone="neutral"
        title={t('list.noMatchesTitle')}
        text={t('list.noMatchesText')}
        action={{ label: t('list.showAll'), onPress: () => onStatusFilterChange(null) }}
      />
    ) : (
      <EmptyState
        icon={CheckCheck}
        tone="success"
        title={t('list.emptyOpenTitle')}
        text={t(isStaff ? 'list.emptyOpenStaffText' : 'list.emptyOpenText')}
        action={emptyAction}
      />
    );

  return (
    <>
      {openTodos.length > 0 ? (
        <View style={styles.filters}>
          <FilterPills
            options={filterOptions}
            value={statusFilter}
            onChange={onStatusFilterChange}
            accessibilityLabel={t('list.filterLabel')}
          />
        </View>
      ) : null}
      <TodoList sections={sections} emptyState={emptyState} />
    </>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  filters: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.md },
}));
