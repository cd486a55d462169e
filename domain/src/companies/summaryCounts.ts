import type { CompanySummary } from './types';

/** Counts what waits on the summary's own user. */
export function countWaitingItems(summary: CompanySummary): number {
  const unreadCount = summary.unreadMessageCount + summary.unreadCommentCount;
  return summary.role === 'client'
    ? unreadCount + summary.clientTodoCount + summary.flaggedCount
    : unreadCount + summary.submittedTodoCount + summary.answeredCount + summary.unprocessedDocumentCount;
}
