import type { Mutation } from '@footing/domain/mutations';
import type { Frequency, TodoFormValues } from '@footing/domain/staff/types';
import type { Todo } from '@footing/domain/todos/types';
import { createId } from '../createId';

function buildRecurrenceStart(todoId: string, frequency: Frequency): Mutation {
  return { type: 'startRecurrence', payload: { todoId, recurrenceId: createId(), frequency } };
}

export function buildRecurrenceStop(recurrenceId: string): Mutation {
  return { type: 'stopRecurrence', payload: { recurrenceId } };
}

export function buildNewTodoMutations({ frequency, ...fields }: TodoFormValues): Mutation[] {
  const todoId = createId();
  const creation: Mutation = { type: 'createTodo', payload: { todoId, fields } };
  return frequency ? [creation, buildRecurrenceStart(todoId, frequency)] : [creation];
}

/** `changedValues` has a `frequency` only if the user changed it. */
export function buildTodoEditMutations(todo: Todo, changedValues: Partial<TodoFormValues>): Mutation[] {
  const { frequency, ...fields } = changedValues;
  const mutations: Mutation[] = [];
  if (Object.keys(fields).length > 0) {
    mutations.push({ type: 'updateTodo', payload: { todoId: todo.id, fields } });
  }
  if (frequency) {
    mutations.push(buildRecurrenceStart(todo.id, frequency));
  }
  if (frequency === null && todo.recurrenceId) {
    mutations.push(buildRecurrenceStop(todo.recurrenceId));
  }
  return mutations;
}
