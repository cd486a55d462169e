import type { Comment } from '@footing/domain/comments/types';
import { isWaitingOnClient } from '@footing/domain/todos/todoStatus';
import { createAppSelector } from './createAppSelector';
import { selectCurrentMembers, selectRecords } from './recordSelectors';
import { selectOpenFlags } from './summarySelectors';
import { selectOpenTodos, selectUnreadComments } from './todoSelectors';

const MAX_UP_NEXT_TODOS = 3;
const MAX_UP_NEXT_REPLIES = 2;

export const selectUpNextTodos = createAppSelector([selectOpenTodos], todos =>
  todos.filter(isWaitingOnClient).slice(0, MAX_UP_NEXT_TODOS),
);

/** The latest unread comment of each to-do, newest first. */
export const selectUpNextReplies = createAppSelector([selectUnreadComments], comments => {
  const latestCommentsByTodoId = new Map<string | null, Comment>(
    comments.map(comment => [comment.todoId, comment]),
  );
  return [...latestCommentsByTodoId.values()]
    .sort((left, right) => right.createdAt - left.createdAt)
    .slice(0, MAX_UP_NEXT_REPLIES);
});

export const selectUnansweredFlags = createAppSelector([selectOpenFlags], transactions =>
  transactions.filter(({ flagState }) => flagState === 'flagged'),
);

/** Counts the to-dos that are due in `month` (`YYYY-MM`). */
export const selectMonthProgress = createAppSelector(
  [state => selectRecords(state, 'todos'), (_state, month: string) => month],
  (todos, month) => {
    const monthTodos = todos.filter(todo => todo.dueDate?.startsWith(month));
    return {
      totalCount: monthTodos.length,
      completedCount: monthTodos.filter(todo => todo.status === 'completed').length,
    };
  },
);

export const selectAccountants = createAppSelector([selectCurrentMembers], members =>
  members.filter(member => member.role === 'accountant'),
);
