import type { TodoFields, TodoStatus } from './types';

export interface TodoMutations {
  createTodo: { todoId: string; fields: TodoFields };
  updateTodo: { todoId: string; fields: Partial<TodoFields> };
  transitionTodo: {
    todoId: string;
    toStatus: TodoStatus;
    /** The `statusVersion` that the user saw. */
    statusVersion: number;
    /** Null keeps the stored next step. */
    nextStep: string | null;
  };
  deleteTodo: { todoId: string };
  createComment: { commentId: string; todoId: string; body: string; attachmentIds: string[] };
  markCommentsRead: { commentIds: string[] };
}

export type TodoErrorCode =
  | 'todo-status-stale'
  | 'todo-transition-not-allowed'
  | 'todo-next-step-required'
  | 'todo-has-client-activity'
  | 'assignee-not-a-client';
