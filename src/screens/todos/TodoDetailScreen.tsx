import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common/Screen';
import { CompanyStackHeader } from '../../components/company/CompanyStackHeader';
import { TodoFooter } from '../../components/todos/TodoFooter';
import { TodoStaffMenu } from '../../components/todos/TodoStaffMenu';
import { TodoThread } from '../../components/todos/TodoThread';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useScreenRecord } from '../../hooks/useScreenRecord';
import { useSheet } from '../../hooks/useSheet';
import type { StackRouteProps } from '../../navigation/types';
import { selectIsReadOnly, selectIsStaff } from '../../store/selectors/accountSelectors';
import { MissingTodoScreen } from './MissingTodoScreen';

export function TodoDetailScreen({ route }: StackRouteProps<'TodoDetail'>): ReactElement {
  const { t } = useTranslation('todos');
  const todo = useScreenRecord('todos', route.params.todoId);
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const hasMenu = useAppSelector(selectIsStaff) && !isReadOnly;
  const menu = useSheet();

  if (!todo) {
    return <MissingTodoScreen todoId={route.params.todoId} />;
  }
  const menuAction = { label: t('actions.more'), icon: Ellipsis, onPress: menu.openSheet };

  return (
    <Screen
      key={todo.id}
      header={<CompanyStackHeader title={t('detail.title')} action={hasMenu ? menuAction : undefined} />}
      footer={isReadOnly ? null : <TodoFooter todo={todo} />}
    >
      <TodoThread todo={todo} />
      {hasMenu ? <TodoStaffMenu {...menu.sheetProps} todo={todo} /> : null}
    </Screen>
  );
}
