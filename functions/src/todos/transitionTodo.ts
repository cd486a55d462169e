import { transitionTodoSchema } from '@footing/domain/todos/schemas';
import { applyTodoTransition } from '@footing/domain/todos/todoChanges';
import { defineMutation } from '../core/defineMutation';

export const transitionTodo = defineMutation({ schema: transitionTodoSchema }, async (payload, context) => {
  const todo = await context.records.requireRecord('todos', payload.todoId);
  return { changes: applyTodoTransition(todo, payload, context) };
});
