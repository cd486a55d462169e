import type { TodoErrorCode } from '@footing/domain/todos/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const todos = {};

export const todosErrors = {
  'todo-status-stale': "Someone changed this to-do's status first. Check it and try again.",
  'todo-transition-not-allowed': "This to-do can't move to that status now.",
  'todo-next-step-required': 'Add a next step before sending this to-do back.',
  'todo-has-client-activity': "The client has already worked on this to-do, so it can't be deleted.",
  'assignee-not-a-client': 'That person is no longer a client of this company. Choose someone else.',
} satisfies ErrorMessages<TodoErrorCode>;
