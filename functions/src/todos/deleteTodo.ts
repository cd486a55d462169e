import { DomainError } from '@footing/domain/errors';
import { buildDeletion, type RecordChange } from '@footing/domain/records/collections';
import { hasClientActivity } from '@footing/domain/todos/hasClientActivity';
import { deleteTodoSchema } from '@footing/domain/todos/schemas';
import { defineMutation } from '../core/defineMutation';

export const deleteTodo = defineMutation(
  { schema: deleteTodoSchema, role: 'accountant' },
  async ({ todoId }, { records, now }) => {
    const todo = await records.findRecord('todos', todoId);
    if (!todo) {
      return { changes: [] };
    }
    const comments = await records.queryRecords('comments', 'todoId', todoId);
    const documents = await records.queryRecords('documents', 'todoId', todoId);
    const clients = await records.queryRecords('memberships', 'role', 'client');
    if (hasClientActivity(comments, documents, clients)) {
      throw new DomainError(
        'todo-has-client-activity',
        `todoId=${todoId} has a client's comment, file or submission`,
      );
    }
    return {
      changes: [
        buildDeletion('todos', todo, now),
        ...comments.map(comment => buildDeletion('comments', comment, now)),
        ...documents.map((document): RecordChange => ({
          collection: 'documents',
          record: { ...document, todoId: null },
        })),
      ],
    };
  },
);
