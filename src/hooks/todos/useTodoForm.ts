import { yupResolver } from '@hookform/resolvers/yup';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildTodoFormSchema } from '@footing/domain/staff/schemas';
import { EMPTY_TODO_TEXT, getTodoText } from '@footing/domain/staff/todoText';
import type { TodoFormValues } from '@footing/domain/staff/types';
import { buildNewTodoSchema, todoFieldsSchema } from '@footing/domain/todos/schemas';
import type { Todo, TodoFields } from '@footing/domain/todos/types';
import { pickChangedFields } from '@footing/domain/pickChangedFields';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectActiveRecurrence } from '../../store/selectors/staffSelectors';
import { buildNewTodoMutations, buildTodoEditMutations } from '../../sync/mutations/buildTodoMutations';
import { useAppSelector } from '../useAppSelector';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useEnqueue } from '../useEnqueue';
import { useExclusiveAction } from '../useExclusiveAction';
import { useFeedback } from '../useFeedback';
import { useToday } from '../useToday';
import { useValidationMessage } from '../useValidationMessage';

const EMPTY_FIELDS: TodoFields = { ...EMPTY_TODO_TEXT, dueDate: null, assigneeUserId: null };

function getTodoFields(todo: Todo): TodoFields {
  return { ...getTodoText(todo), dueDate: todo.dueDate, assigneeUserId: todo.assigneeUserId };
}

interface TodoForm extends DraftForm<TodoFormValues> {
  submitForm: () => Promise<void>;
}

/** Edits `todo`, or creates a to-do in the company if there is none. */
export function useTodoForm(companyId: string, todo: Todo | undefined): TodoForm {
  const { t } = useTranslation('todos');
  const navigation = useAppNavigation();
  const enqueueMutations = useEnqueue();
  const { showSuccess, showError } = useFeedback();
  const getValidationMessage = useValidationMessage();
  const today = useToday();
  const storedFrequency = useAppSelector(state => selectActiveRecurrence(state, todo)?.frequency ?? null);
  const draftForm = useDraftForm<TodoFormValues>({
    draftKey: `todoForm/${todo?.id ?? companyId}`,
    initialValues: { ...(todo ? getTodoFields(todo) : EMPTY_FIELDS), frequency: storedFrequency },
    resolver: yupResolver(buildTodoFormSchema(todo ? todoFieldsSchema : buildNewTodoSchema(today))),
  });

  async function saveValues(values: TodoFormValues): Promise<void> {
    const mutations = todo
      ? buildTodoEditMutations(todo, pickChangedFields(draftForm.initialValues, values))
      : buildNewTodoMutations(values);
    // The button can still be tapped while the screen slides away.
    if (navigation.isFocused() && (await enqueueMutations(mutations, companyId))) {
      draftForm.clearDraft();
      showSuccess(t(todo ? 'toasts.saved' : 'toasts.created'));
      navigation.goBack();
    }
  }

  /** An invalid text field is focused and so scrolled to. A picker takes no focus, and can be out of view. */
  function reportPickerError({ dueDate, frequency, ...textErrors }: FieldErrors<TodoFormValues>): void {
    const message = getValidationMessage((dueDate ?? frequency)?.message);
    if (message && Object.keys(textErrors).length === 0) {
      showError(message);
    }
  }

  const submitForm = useExclusiveAction(async () => {
    await draftForm.form.handleSubmit(saveValues, reportPickerError)();
  });
  return { ...draftForm, submitForm };
}
