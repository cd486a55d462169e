import { createSystemComment } from '../comments/createSystemComment';
import { DomainError } from '../errors';
import type { Authorship, MutationContext } from '../mutations';
import type { RecordChange } from '../records/collections';
import type { TodoMutations } from './contracts';
import { findTransitionPath, isNextStepRequired } from './todoStatus';
import type { Todo, TodoStatus } from './types';

/** For the stored body of a system comment. The app shows the comment's `event` in the user's language. */
const STATUS_LABELS: Record<TodoStatus, string> = {
  requested: 'Requested',
  in_progress: 'In progress',
  submitted: 'Submitted',
  in_review: 'In review',
  completed: 'Completed',
};

export function createTodo(
  { todoId, fields }: TodoMutations['createTodo'],
  { companyId, userId, now }: Authorship,
): Todo {
  return {
    id: todoId,
    companyId,
    ...fields,
    status: 'requested',
    statusVersion: 0,
    recurrenceId: null,
    createdBy: userId,
    createdAt: now,
    completedAt: null,
    updatedAt: now,
  };
}

/** Returns the to-do in its new status, and a system comment for each status on the way. */
export function applyTodoTransition(
  todo: Todo,
  { toStatus, statusVersion, nextStep }: Omit<TodoMutations['transitionTodo'], 'todoId'>,
  context: MutationContext,
): RecordChange[] {
  const { actor, now } = context;
  if (statusVersion !== todo.statusVersion) {
    throw new DomainError(
      'todo-status-stale',
      `statusVersion=${statusVersion} does not match the stored statusVersion=${todo.statusVersion}`,
    );
  }
  const path = findTransitionPath(todo.status, toStatus, actor.role);
  if (!path) {
    throw new DomainError(
      'todo-transition-not-allowed',
      `role=${actor.role} cannot change status=${todo.status} to toStatus=${toStatus}`,
    );
  }
  if (!nextStep && isNextStepRequired(todo.status, toStatus)) {
    throw new DomainError(
      'todo-next-step-required',
      `toStatus=${toStatus} from status=${todo.status} requires nextStep`,
    );
  }

  const updatedTodo: Todo = {
    ...todo,
    status: toStatus,
    statusVersion: todo.statusVersion + path.length,
    nextStep: nextStep ?? todo.nextStep,
    completedAt: toStatus === 'completed' ? now : null,
  };
  const comments = path.map((status, index) =>
    createSystemComment(
      {
        index,
        todoId: todo.id,
        body: `Status changed to ${STATUS_LABELS[status]} by ${actor.displayName}`,
        event: { type: 'statusChanged', status },
      },
      context,
    ),
  );
  return [
    { collection: 'todos', record: updatedTodo },
    ...comments.map((record): RecordChange => ({ collection: 'comments', record })),
  ];
}
