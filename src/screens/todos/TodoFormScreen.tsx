import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Todo } from '@footing/domain/todos/types';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { DraftFormHeader } from '../../components/company/DraftFormHeader';
import { RepeatField } from '../../components/staff/RepeatField';
import { TemplatePills } from '../../components/staff/TemplatePills';
import { AssigneeField } from '../../components/todos/AssigneeField';
import { DueDateField } from '../../components/todos/DueDateField';
import { TodoTextFields } from '../../components/todos/TodoTextFields';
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
  const { form, initialValues, hasDraft, clearDraft, submitForm } = useTodoForm(companyId, todo);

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
        <FormProvider {...form}>
          {todo ? null : <TemplatePills />}
          <Card>
            <TodoTextFields />
            <DueDateField minimumDate={todo ? undefined : today} />
            <AssigneeField />
            <RepeatField storedFrequency={initialValues.frequency} />
          </Card>
        </FormProvider>
      </ScreenScrollView>
    </Screen>
  );
}
