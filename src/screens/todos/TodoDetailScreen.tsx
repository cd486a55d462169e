import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMMENT_LENGTH } from '@footing/domain/limits';
import type { Todo } from '@footing/domain/todos/types';
import { Screen } from '../../components/common/Screen';
import { CompanyStackHeader } from '../../components/company/CompanyStackHeader';
import { Composer } from '../../components/thread/Composer';
import { TodoPrimaryButton } from '../../components/todos/TodoPrimaryButton';
import { TodoStaffMenu } from '../../components/todos/TodoStaffMenu';
import { TodoThread } from '../../components/todos/TodoThread';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import type { StackRouteProps } from '../../navigation/types';
import { selectIsReadOnly, selectIsStaff } from '../../store/selectors/accountSelectors';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { getCommentDraftKey } from './getCommentDraftKey';
import { MissingTodoScreen } from './MissingTodoScreen';

export function TodoDetailScreen({ route }: StackRouteProps<'TodoDetail'>): ReactElement {
  const { t } = useTranslation('todos');
  const todo = useAppSelector(state => selectRecord(state, 'todos', route.params.todoId));
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const hasMenu = useAppSelector(selectIsStaff) && !isReadOnly;
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  if (!todo) {
    return <MissingTodoScreen todoId={route.params.todoId} />;
  }
  const menuAction = { label: t('actions.more'), icon: Ellipsis, onPress: () => setIsMenuVisible(true) };

  return (
    <Screen
      key={todo.id}
      header={<CompanyStackHeader title={t('detail.title')} action={hasMenu ? menuAction : undefined} />}
      footer={isReadOnly ? null : <TodoFooter todo={todo} />}
    >
      <TodoThread todo={todo} />
      {hasMenu ? (
        <TodoStaffMenu todo={todo} isVisible={isMenuVisible} onClose={() => setIsMenuVisible(false)} />
      ) : null}
    </Screen>
  );
}

function TodoFooter({ todo }: { todo: Todo }): ReactElement {
  const { t } = useTranslation('todos');
  const isKeyboardVisible = useKeyboardVisible();

  // While the user types a comment, the primary button would take the thread's room and invite a wrong tap.
  return (
    <>
      <Composer
        draftKey={getCommentDraftKey(todo.id)}
        todoId={todo.id}
        placeholder={t('detail.commentPlaceholder')}
        sendLabel={t('detail.sendComment')}
        maxLength={MAX_COMMENT_LENGTH}
        buildMutation={({ id, ...content }) => ({
          type: 'createComment',
          payload: { commentId: id, todoId: todo.id, ...content },
        })}
      />
      {isKeyboardVisible ? null : <TodoPrimaryButton todo={todo} />}
    </>
  );
}
