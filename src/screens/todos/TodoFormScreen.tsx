import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Todo } from '@footing/domain/todos/types';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { DraftFormHeader } from '../../components/company/DraftFormHeader';
import { TodoFormFields } from '../../components/todos/TodoFormFields';
import { useTodoForm } from '../../hooks/todos/useTodoForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useToday } from '../../hooks/useToday';
import type { StackRouteProps } from '../../navigation/types';
import { selectActiveCompanyId, selectIsReadOnly } from '../../store/selectors/accountSelectors';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { MissingTodoScreen } from './MissingTodoScreen';

export function TodoFormScreen({ route }: StackRouteProps<'TodoForm'>): ReactElement {
  const { todoId } = route.params;
  const companyId = useAppSelector(selectActiveCompanyId);
  const todo = useAppSelector(state => selectRecord(state, 'todos', todoId));

  if (companyId === null || (todoId && !todo)) {
    return <MissingTodoScreen todoId={todoId ?? ''} />;
  }
  return <TodoForm key={todoId ?? companyId} companyId={companyId} todo={todo} />;
}

function TodoForm({ companyId, todo }: { companyId: string; todo: Todo | undefined }): ReactElement {
  const { t } = useTranslation('todos');
  const today = useToday();
  const isReadOnly = useAppSelector(selectIsReadOnly);
  const { form, hasDraft, clearDraft, submitForm } = useTodoForm(companyId, todo);

  return (
    <Screen
      header={
        <DraftFormHeader
          title={t(todo ? 'actions.edit' : 'newTodo')}
          hasDraft={hasDraft}
          clearDraft={clearDraft}
        />
      }
      footer={
        isReadOnly ? null : <Button label={t(todo ? 'form.save' : 'form.create')} onPress={submitForm} />
      }
    >
      <ScreenScrollView>
        <Card>
          <TodoFormFields form={form} minimumDueDate={todo ? undefined : today} />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
