import type { Membership } from '../companies/types';
import type { Todo } from '../todos/types';

/** The assignee decides which clients hear of a to-do. Staff hear of every one. */
export function isNotifiedOfTodo(
  { userId, role }: Pick<Membership, 'userId' | 'role'>,
  { assigneeUserId }: Pick<Todo, 'assigneeUserId'>,
): boolean {
  return role === 'accountant' || assigneeUserId === null || assigneeUserId === userId;
}
