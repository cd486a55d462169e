import { useTranslation } from 'react-i18next';
import type { Mutation } from '@footing/domain/mutations';
import type { Todo, TodoStatus } from '@footing/domain/todos/types';
import { buildRecurrenceStop } from '../../sync/mutations/buildTodoMutations';
import { useEnqueue } from '../useEnqueue';
import { useFeedback } from '../useFeedback';

/** Each action resolves false when the phone could not save it. */
interface TodoActions {
  changeStatus: (toStatus: TodoStatus, nextStep?: string) => Promise<boolean>;
  saveNextStep: (nextStep: string) => Promise<boolean>;
  stopRepeating: (recurrenceId: string) => Promise<boolean>;
  /** Also stops the recurrence, if one is given. */
  deleteTodo: (recurrenceId?: string) => Promise<boolean>;
}

export function useTodoActions({ id: todoId, statusVersion }: Todo): TodoActions {
  const { t } = useTranslation(['todos', 'staff']);
  const enqueueMutations = useEnqueue();
  const { showSuccess } = useFeedback();

  async function enqueueWithToast(mutations: Mutation[], toastText: string): Promise<boolean> {
    const isSaved = await enqueueMutations(mutations);
    if (isSaved) {
      showSuccess(toastText);
    }
    return isSaved;
  }

  return {
    changeStatus: (toStatus, nextStep) =>
      enqueueWithToast(
        [
          {
            type: 'transitionTodo',
            payload: { todoId, toStatus, statusVersion, nextStep: nextStep ?? null },
          },
        ],
        t(`toasts.${toStatus}`),
      ),
    saveNextStep: nextStep =>
      enqueueWithToast(
        [{ type: 'updateTodo', payload: { todoId, fields: { nextStep } } }],
        t('toasts.saved'),
      ),
    stopRepeating: recurrenceId =>
      enqueueWithToast([buildRecurrenceStop(recurrenceId)], t('staff:repeat.stopped')),
    deleteTodo(recurrenceId) {
      const stops = recurrenceId ? [buildRecurrenceStop(recurrenceId)] : [];
      return enqueueWithToast([...stops, { type: 'deleteTodo', payload: { todoId } }], t('toasts.deleted'));
    },
  };
}
