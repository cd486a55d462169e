import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';
import type { Mutation } from '@footing/domain/mutations';
import { buildNewTodoSchema, todoFieldsSchema } from '@footing/domain/todos/schemas';
import type { Todo, TodoFields } from '@footing/domain/todos/types';
import { pickChangedFields } from '@footing/domain/pickChangedFields';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createId } from '../../sync/createId';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useEnqueue } from '../useEnqueue';
import { useExclusiveAction } from '../useExclusiveAction';
import { useFeedback } from '../useFeedback';
import { useToday } from '../useToday';

const EMPTY_FIELDS: TodoFields = {
  title: '',
  description: '',
  nextStep: '',
  dueDate: null,
  assigneeUserId: null,
};

function getTodoFields({ title, description, nextStep, dueDate, assigneeUserId }: Todo): TodoFields {
  return { title, description, nextStep, dueDate, assigneeUserId };
}

interface TodoForm extends DraftForm<TodoFields> {
  submitForm: () => Promise<void>;
}

/** Edits `todo`, or creates a to-do in the company if there is none. */
export function useTodoForm(companyId: string, todo: Todo | undefined): TodoForm {
  const { t } = useTranslation('todos');
  const navigation = useAppNavigation();
  const enqueueMutations = useEnqueue();
  const { showSuccess } = useFeedback();
  const today = useToday();
  const draftForm = useDraftForm<TodoFields>({
    draftKey: `todoForm/${todo?.id ?? companyId}`,
    initialValues: todo ? getTodoFields(todo) : EMPTY_FIELDS,
    resolver: yupResolver(todo ? todoFieldsSchema : buildNewTodoSchema(today)),
  });

  function buildMutations(fields: TodoFields): Mutation[] {
    if (!todo) {
      return [{ type: 'createTodo', payload: { todoId: createId(), fields } }];
    }
    const changedFields = pickChangedFields(draftForm.initialValues, fields);
    const hasChanges = Object.keys(changedFields).length > 0;
    return hasChanges ? [{ type: 'updateTodo', payload: { todoId: todo.id, fields: changedFields } }] : [];
  }

  async function saveFields(fields: TodoFields): Promise<void> {
    // The button can still be tapped while the screen slides away.
    if (navigation.isFocused() && (await enqueueMutations(buildMutations(fields), companyId))) {
      draftForm.clearDraft();
      showSuccess(t(todo ? 'toasts.saved' : 'toasts.created'));
      navigation.goBack();
    }
  }

  const submitForm = useExclusiveAction(async () => {
    await draftForm.form.handleSubmit(saveFields)();
  });
  return { ...draftForm, submitForm };
}
