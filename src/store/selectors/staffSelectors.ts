import { isRecurrenceActive } from '@footing/domain/staff/recurrences';
import type { TodoRecurrence, TodoTemplate } from '@footing/domain/staff/types';
import type { Todo } from '@footing/domain/todos/types';
import type { RootState } from '../createAppStore';
import { selectIsOffline } from './accountSelectors';
import { selectRecord, selectRecords, type LoadStatus } from './recordSelectors';

const NO_TEMPLATES: TodoTemplate[] = [];

export function selectTemplates(state: RootState): TodoTemplate[] {
  return state.account.todoTemplates ?? NO_TEMPLATES;
}

export function selectTemplate(state: RootState, templateId: string | undefined): TodoTemplate | undefined {
  return selectTemplates(state).find(template => template.id === templateId);
}

export function selectTemplatesLoadStatus(state: RootState): LoadStatus {
  if (state.account.todoTemplates !== null) {
    return 'complete';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  return state.account.hasTemplatesError ? 'error' : 'loading';
}

/** Undefined for a to-do that does not repeat, or no longer does. */
export function selectActiveRecurrence(state: RootState, todo: Todo | undefined): TodoRecurrence | undefined {
  const recurrence = selectRecord(state, 'todoRecurrences', todo?.recurrenceId);
  return recurrence && isRecurrenceActive(recurrence) ? recurrence : undefined;
}

/** A recurrence is stopped from one of its to-dos, so deleting the only one must stop it too. */
export function selectIsOnlyPeriod(state: RootState, { id, recurrenceId }: Todo): boolean {
  return !selectRecords(state, 'todos').some(todo => todo.recurrenceId === recurrenceId && todo.id !== id);
}
