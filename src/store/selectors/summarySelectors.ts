import { shallowEqual } from 'react-redux';
import { isUnreadBy } from '@footing/domain/comments/readMarkers';
import type { CompanySummary } from '@footing/domain/companies/types';
import type { CollectionName } from '@footing/domain/records/collections';
import { isWaitingOnClient } from '@footing/domain/todos/todoStatus';
import type { RootState } from '../createAppStore';
import { selectActiveSummary, selectSummaries } from './accountSelectors';
import { createAppSelector } from './createAppSelector';
import { selectLoadStatus, selectOwnMembership, selectRecords, type LoadStatus } from './recordSelectors';
import { selectOpenTodos, selectUnreadComments } from './todoSelectors';

const COUNTED_COLLECTIONS: CollectionName[] = [
  'memberships',
  'todos',
  'comments',
  'transactions',
  'documents',
  'messages',
];

/** Whether the replica holds every record that the active company's counts depend on. */
export function selectCountsLoadStatus(state: RootState): LoadStatus {
  const statuses = COUNTED_COLLECTIONS.map(collection => selectLoadStatus(state, collection, 'priority'));
  return statuses.find(status => status !== 'complete') ?? 'complete';
}

function selectHasAllUnreadMessages(state: RootState): boolean {
  return (
    selectLoadStatus(state, 'messages', 'priority') === 'complete' && selectOwnMembership(state) !== undefined
  );
}

/** The flagged and the answered transactions. */
export const selectOpenFlags = createAppSelector(
  [state => selectRecords(state, 'transactions')],
  transactions => transactions.filter(({ flagState }) => flagState === 'flagged' || flagState === 'answered'),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Oldest first. */
export const selectUnreadMessages = createAppSelector(
  [state => selectRecords(state, 'messages'), selectOwnMembership],
  (messages, member) => (member ? messages.filter(message => isUnreadBy(message, member)) : []),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectUnprocessedDocumentCount = createAppSelector(
  [state => selectRecords(state, 'documents')],
  documents => documents.filter(({ status }) => status === 'uploaded').length,
);

const selectLocalCounts = createAppSelector(
  [
    selectOpenTodos,
    selectOpenFlags,
    state => selectUnreadMessages(state).length,
    state => selectUnreadComments(state).length,
    selectUnprocessedDocumentCount,
  ],
  (
    openTodos,
    openFlags,
    unreadMessageCount,
    unreadCommentCount,
    unprocessedDocumentCount,
  ): Partial<CompanySummary> => {
    const clientTodos = openTodos.filter(isWaitingOnClient);
    const flaggedCount = openFlags.filter(({ flagState }) => flagState === 'flagged').length;
    return {
      openTodoCount: openTodos.length,
      clientTodoCount: clientTodos.length,
      submittedTodoCount: openTodos.length - clientTodos.length,
      openDueDates: clientTodos.flatMap(todo => todo.dueDate ?? []),
      flaggedCount,
      answeredCount: openFlags.length - flaggedCount,
      unprocessedDocumentCount,
      unreadMessageCount,
      unreadCommentCount,
    };
  },
);

/** Returns `summary` itself if it already has these counts, so that a company switch renders no queue row. */
function applyCounts(summary: CompanySummary, counts: Partial<CompanySummary>): CompanySummary {
  const names = Object.keys(counts) as (keyof CompanySummary)[];
  return names.every(name => shallowEqual(summary[name], counts[name])) ? summary : { ...summary, ...counts };
}

/**
 * The active company's summary, recounted from the replica with the outbox applied. Every count on screen
 * comes from here, so Home, the tab badges and the company picker agree, also offline.
 */
export const selectCurrentSummary = createAppSelector(
  [selectActiveSummary, selectCountsLoadStatus, selectHasAllUnreadMessages, selectLocalCounts],
  (summary, loadStatus, hasAllUnreadMessages, localCounts) => {
    if (!summary) {
      return summary;
    }
    // While the messages are incomplete, they can already include one that the server has not counted yet.
    const minUnreadCount = hasAllUnreadMessages ? 0 : summary.unreadMessageCount;
    const unreadMessageCount = Math.max(minUnreadCount, localCounts.unreadMessageCount ?? 0);
    return applyCounts(summary, loadStatus === 'complete' ? localCounts : { unreadMessageCount });
  },
);

/** Every company's summary, with `selectCurrentSummary` for the active one. */
export const selectCurrentSummaries = createAppSelector(
  [selectSummaries, selectCurrentSummary],
  (summaries, current) => summaries.map(summary => (summary.id === current?.id ? current : summary)),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Each badge counts what waits on this user. The Messages tab of staff covers all of their companies. */
export const selectTabBadgeCounts = createAppSelector(
  [selectCurrentSummary, selectCurrentSummaries],
  (summary, summaries): Partial<Record<'Home' | 'Todos' | 'Transactions' | 'Messages', number>> => {
    const isStaff = summary?.role === 'accountant';
    // Nobody can clear the to-dos and flags of an inactive company.
    const activeSummary = summary?.companyStatus === 'active' ? summary : undefined;
    return {
      Todos: isStaff ? activeSummary?.submittedTodoCount : activeSummary?.clientTodoCount,
      Transactions: isStaff ? activeSummary?.answeredCount : activeSummary?.flaggedCount,
      Messages: isStaff
        ? summaries.reduce((total, { unreadMessageCount }) => total + unreadMessageCount, 0)
        : summary?.unreadMessageCount,
    };
  },
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
