import { getMembershipId } from '@footing/domain/companies/membership';
import type { TodoMutations } from '@footing/domain/todos/contracts';
import { updateTodoSchema } from '@footing/domain/todos/schemas';
import { defineMutation, type ServerMutationContext } from '../core/defineMutation';

async function isCurrentClient(
  userId: string,
  { companyId, records }: ServerMutationContext,
): Promise<boolean> {
  const membership = await records.findRecord('memberships', getMembershipId(companyId, userId));
  return membership?.role === 'client' && membership.removedAt === null;
}

export const updateTodo = defineMutation<TodoMutations['updateTodo']>(
  { schema: updateTodoSchema, role: 'accountant' },
  async ({ todoId, fields }, context) => {
    const todo = { ...(await context.records.requireRecord('todos', todoId)), ...fields };
    // The assignee can be removed while the edit is queued. A removed member's to-dos go to the whole company.
    if (fields.assigneeUserId && !(await isCurrentClient(fields.assigneeUserId, context))) {
      return {
        changes: [{ collection: 'todos', record: { ...todo, assigneeUserId: null } }],
        warning: { code: 'assignee-not-a-client', params: {} },
      };
    }
    return { changes: [{ collection: 'todos', record: todo }] };
  },
);
