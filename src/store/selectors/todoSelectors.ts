import { shallowEqual } from 'react-redux';
import { isUnreadBy } from '@footing/domain/comments/readMarkers';
import type { Comment } from '@footing/domain/comments/types';
import { hasClientActivity } from '@footing/domain/todos/hasClientActivity';
import type { Todo } from '@footing/domain/todos/types';
import { compareStrings } from '../../sync/replica/recordOrder';
import type { RootState } from '../createAppStore';
import { createAppSelector } from './createAppSelector';
import { selectOwnMembership, selectRecords } from './recordSelectors';

const NO_COMMENTS: Comment[] = [];
const LAST_CALENDAR_DATE = '9999-12-31';

function compareDueDates(left: Todo, right: Todo): number {
  return compareStrings(left.dueDate ?? LAST_CALENDAR_DATE, right.dueDate ?? LAST_CALENDAR_DATE);
}

/** Earliest due first; those without a due date last, oldest first. */
export const selectOpenTodos = createAppSelector([state => selectRecords(state, 'todos')], todos =>
  todos.filter(todo => todo.status !== 'completed').sort(compareDueDates),
);

/** Most recently completed first. */
export const selectCompletedTodos = createAppSelector([state => selectRecords(state, 'todos')], todos =>
  todos
    .filter(todo => todo.status === 'completed')
    .sort((left, right) => (right.completedAt ?? 0) - (left.completedAt ?? 0)),
);

const selectCommentsByTodoId = createAppSelector([state => selectRecords(state, 'comments')], comments => {
  const commentsByTodoId = new Map<string, Comment[]>();
  for (const comment of comments) {
    if (comment.todoId !== null) {
      const thread = commentsByTodoId.get(comment.todoId) ?? [];
      thread.push(comment);
      commentsByTodoId.set(comment.todoId, thread);
    }
  }
  return commentsByTodoId;
});

/** User and system comments, oldest first. */
export function selectTodoComments(state: RootState, todoId: string): Comment[] {
  return selectCommentsByTodoId(state).get(todoId) ?? NO_COMMENTS;
}

export function selectUserCommentCount(state: RootState, todoId: string): number {
  return selectTodoComments(state, todoId).filter(comment => comment.kind === 'user').length;
}

/** Of every to-do, oldest first. */
export const selectUnreadComments = createAppSelector(
  [state => selectRecords(state, 'comments'), selectOwnMembership],
  (comments, member) =>
    member ? comments.filter(comment => comment.kind === 'user' && isUnreadBy(comment, member)) : NO_COMMENTS,
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectHasUnreadComments(state: RootState, todoId: string): boolean {
  return selectUnreadComments(state).some(comment => comment.todoId === todoId);
}

export function selectUnreadTodoComments(state: RootState, todoId: string): Comment[] {
  return selectUnreadComments(state).filter(comment => comment.todoId === todoId);
}

export function selectCanDeleteTodo(state: RootState, todoId: string): boolean {
  const documents = selectRecords(state, 'documents').filter(document => document.todoId === todoId);
  return !hasClientActivity(
    selectTodoComments(state, todoId),
    documents,
    selectRecords(state, 'memberships'),
  );
}
