import { useTranslation } from 'react-i18next';
import type { Todo, TodoStatus } from '@footing/domain/todos/types';
import { useEnqueue } from '../useEnqueue';
import { useFeedback } from '../useFeedback';
import type { Mutation } from '@footing/domain/mutations';

/** Each action resolves false when the phone could not save it. */
interface TodoActions {
  changeStatus: (toStatus: TodoStatus, nextStep?: string) => Promise<boolean>;
  saveNextStep: (nextStep: string) => Promise<boolean>;
  deleteTodo: () => Promise<boolean>;
}

export function useTodoActions({ id: todoId, statusVersion }: Todo): TodoActions {
  const { t } = useTranslation('todos');
  const enqueueMutations = useEnqueue();
  const { showSuccess } = useFeedback();

  async function enqueueWithToast(mutation: Mutation, toastText: string): Promise<boolean> {
    const isSaved = await enqueueMutations([mutation]);
    if (isSaved) {
      showSuccess(toastText);
    }
    return isSaved;
  }

  return {
    changeStatus: (toStatus, nextStep) =>
      enqueueWithToast(
        { type: 'transitionTodo', payload: { todoId, toStatus, statusVersion, nextStep: nextStep ?? null } },
        t(`toasts.${toStatus}`),
      ),
    saveNextStep: nextStep =>
      enqueueWithToast({ type: 'updateTodo', payload: { todoId, fields: { nextStep } } }, t('toasts.saved')),
    deleteTodo: () => enqueueWithToast({ type: 'deleteTodo', payload: { todoId } }, t('toasts.deleted')),
  };
}
