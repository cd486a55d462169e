import { useTranslation } from 'react-i18next';
import type { Todo, TodoStatus } from '@footing/domain/todos/types';
import { buildRecurrenceStop } from '../../sync/mutations/buildTodoMutations';
import { useEnqueueWithToast } from '../useEnqueueWithToast';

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
  const enqueueWithToast = useEnqueueWithToast();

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
