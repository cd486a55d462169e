import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCompletedTodos } from '../../store/selectors/todoSelectors';
import { EmptyState } from '../common/EmptyState';
import { TodoList } from './TodoList';

export function CompletedTodosPage({ onShowOpen }: { onShowOpen: () => void }): ReactElement {
  const { t } = useTranslation('todos');
  const todos = useAppSelector(selectCompletedTodos);
  const sections = useMemo(() => [{ rows: todos }], [todos]);

  return (
    <TodoList
      sections={sections}
      emptyState={
        <EmptyState
          icon={ListChecks}
          tone="neutral"
          title={t('list.emptyCompletedTitle')}
          text={t('list.emptyCompletedText')}
          action={{ label: t('list.showOpen'), onPress: onShowOpen }}
        />
      }
    />
  );
}
