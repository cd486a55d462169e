import type { MembershipRole } from '../companies/types';
import type { Todo } from '../todos/types';
import type { DocumentErrorCode, DocumentLinks } from './contracts';
import type { Document } from './types';

/** True once the server has verified the bytes. */
export function isStored({ status }: Pick<Document, 'status'>): boolean {
  return status === 'uploaded' || status === 'processed';
}

export function canEditDocument(document: Document, userId: string): boolean {
  return document.uploaderId === userId && document.status !== 'processed';
}

/** `linkedTodos` hold the document directly or through a comment. */
export function findDeletionError(
  document: Document,
  userId: string,
  linkedTodos: Todo[],
): DocumentErrorCode | null {
  if (document.uploaderId !== userId) {
    return 'not-the-uploader';
  }
  if (document.status === 'processed') {
    return 'document-processed';
  }
  // An upload that never arrived is no part of the to-do's record, and its uploader must be able to discard it.
  const isOnCompletedTodo = isStored(document) && linkedTodos.some(todo => todo.status === 'completed');
  return isOnCompletedTodo ? 'document-on-completed-todo' : null;
}

/** Any member can add a missing link. This decides whether an existing one can be removed or replaced. */
export function findUnlinkError(
  document: Document,
  field: keyof DocumentLinks,
  role: MembershipRole,
  todos: Todo[],
): DocumentErrorCode | null {
  if (document[field] === null) {
    return null;
  }
  // Unlinking would otherwise lift the block on deletion.
  if (field === 'todoId' && todos.some(todo => todo.id === document.todoId && todo.status === 'completed')) {
    return 'document-on-completed-todo';
  }
  return document.status === 'processed' && role === 'client' ? 'document-processed' : null;
}
