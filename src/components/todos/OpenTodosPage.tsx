import CheckCheck from 'lucide-react-native/icons/check-check';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isQueueTodoFilter, matchesTodoFilter, type TodoFilter } from '@footing/domain/todos/todoFilters';
import { isWaitingOnClient, OPEN_TODO_STATUSES } from '@footing/domain/todos/todoStatus';
import type { Todo } from '@footing/domain/todos/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import { selectIsStaff } from '../../store/selectors/accountSelectors';
import {
  selectCompletedTodos,
  selectOpenTodos,
  selectUnreadComments,
} from '../../store/selectors/todoSelectors';
import { createStyles } from '../../theme/createStyles';
import { EmptyState } from '../common/EmptyState';
import { FilterPills } from '../common/FilterPills';
import type { ListSection } from '../common/sectionItems';
import type { FilterOption, LabeledAction } from '../common/types';
import { TodoList } from './TodoList';

interface OpenTodosPageProps {
  /** Null shows every open status. */
  filter: TodoFilter | null;
  onFilterChange: (filter: TodoFilter | null) => void;
  /** Offered when there are no open to-dos. */
  emptyAction: LabeledAction;
}

export function OpenTodosPage({ filter, onFilterChange, emptyAction }: OpenTodosPageProps): ReactElement {
  const { t } = useTranslation(['todos', 'common']);
  const styles = useStyles();
  const today = useToday();
  const isStaff = useAppSelector(selectIsStaff);
  const openTodos = useAppSelector(selectOpenTodos);
  const completedTodos = useAppSelector(selectCompletedTodos);
  const unreadComments = useAppSelector(state => (filter === 'unread' ? selectUnreadComments(state) : null));

  const sections = useMemo((): ListSection<Todo>[] => {
    const context = { today, unreadTodoIds: new Set(unreadComments?.map(comment => comment.todoId)) };
    const isMatch = (todo: Todo): boolean => matchesTodoFilter(todo, filter, context);
    const todos = openTodos.filter(isMatch);
    const clientTodos = todos.filter(isWaitingOnClient);
    const staffTodos = todos.filter(todo => !isWaitingOnClient(todo));
    return isStaff
      ? [
          { label: t('list.readyForYou'), rows: staffTodos },
          { label: t('list.waitingOnClient'), rows: clientTodos },
          { label: t('list.completed'), rows: completedTodos.filter(isMatch) },
        ]
      : [
          { label: t('list.needsYou'), rows: clientTodos },
          { label: t('list.withAccountant'), rows: staffTodos },
        ];
  }, [openTodos, completedTodos, unreadComments, filter, today, isStaff, t]);

  // A filter of the work queue has a pill only while it is applied.
  const queueOptions = isQueueTodoFilter(filter)
    ? [{ value: filter, label: t(`list.filters.${filter}`) }]
    : [];
  const filterOptions: FilterOption<TodoFilter | null>[] = [
    { value: null, label: t('common:all') },
    ...queueOptions,
    ...OPEN_TODO_STATUSES.map(status => ({ value: status, label: t(`status.${status}`) })),
  ];
  const emptyState =
    openTodos.length > 0 ? (
      <EmptyState
        icon={ListFilter}
        tone="neutral"
        title={t('list.noMatchesTitle')}
        text={t('list.noMatchesText')}
        action={{ label: t('common:showAll'), onPress: () => onFilterChange(null) }}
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
      {openTodos.length > 0 || filter !== null ? (
        <View style={styles.filters}>
          <FilterPills
            options={filterOptions}
            value={filter}
            onChange={onFilterChange}
            accessibilityLabel={t('list.filterLabel')}
          />
        </View>
      ) : null}
      <TodoList sections={sections} emptyState={emptyState} resetKey={filter} />
    </>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  filters: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.md },
}));
