import type { CalendarDate } from '../records/types';
import { isOverdue, isWaitingOnClient, isWaitingOnStaff } from './todoStatus';
import type { Todo, TodoStatus } from './types';

/** Each selects the to-dos behind one count of the staff work queue. */
const QUEUE_TODO_FILTERS = ['ready', 'waiting', 'overdue', 'unread'] as const;

export type QueueTodoFilter = (typeof QUEUE_TODO_FILTERS)[number];
export type TodoFilter = TodoStatus | QueueTodoFilter;

interface TodoFilterContext {
  today: CalendarDate;
  /** The to-dos that have a comment which the user has not read. */
  unreadTodoIds: ReadonlySet<string | null>;
}

export function isQueueTodoFilter(filter: TodoFilter | null): filter is QueueTodoFilter {
  return QUEUE_TODO_FILTERS.some(name => name === filter);
}

/** A null `filter` matches every open to-do. `unread` also matches completed ones. */
export function matchesTodoFilter(
  todo: Todo,
  filter: TodoFilter | null,
  { today, unreadTodoIds }: TodoFilterContext,
): boolean {
  switch (filter) {
    case null:
      return todo.status !== 'completed';
    case 'ready':
      return isWaitingOnStaff(todo);
    case 'waiting':
      return isWaitingOnClient(todo);
    case 'overdue':
      return isWaitingOnClient(todo) && isOverdue(todo, today);
    case 'unread':
      return unreadTodoIds.has(todo.id);
    default:
      return todo.status === filter;
  }
}
