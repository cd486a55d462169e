import type { TodoMutations } from '@footing/domain/todos/contracts';
import { updateTodoSchema } from '@footing/domain/todos/schemas';
import { defineMutation } from '../core/defineMutation';
import { isCurrentClient } from './isCurrentClient';

export const updateTodo = defineMutation<TodoMutations['updateTodo']>(
  { schema: updateTodoSchema, role: 'accountant' },
  async ({ todoId, fields }, { companyId, records, transaction, actor, now }) => {
    const storedTodo = await records.requireRecord('todos', todoId);
    const todo = { ...storedTodo, ...fields };
    if (todo.assigneeUserId !== storedTodo.assigneeUserId) {
      todo.reassignment = { actorUserId: actor.userId, occurredAt: now };
    }
    // The assignee can be removed while the edit is queued. A removed member's to-dos go to the whole company.
    if (fields.assigneeUserId && !(await isCurrentClient(companyId, fields.assigneeUserId, transaction))) {
      return {
        changes: [{ collection: 'todos', record: { ...todo, assigneeUserId: null } }],
        warning: { code: 'assignee-not-a-client', params: {} },
      };
    }
    return { changes: [{ collection: 'todos', record: todo }] };
  },
);
