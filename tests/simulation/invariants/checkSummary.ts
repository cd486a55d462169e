import { isDeepStrictEqual } from 'node:util';
import { getMembershipId } from '@footing/domain/companies/membership';
import type { CompanySummary, Membership } from '@footing/domain/companies/types';
import { requireFound } from '@footing/domain/records/requireFound';
import { selectActiveSummary } from '../../../src/store/selectors/accountSelectors';
import { selectCurrentSummary } from '../../../src/store/selectors/summarySelectors';
import type { SimulatedDevice } from '../device/SimulatedDevice';
import type { CompanySnapshot } from './CompanySnapshot';

/** Shares no code with the server's recount or the phone's, so that a mistake in either shows. */
function recountSummary(server: CompanySnapshot, { userId, invitedAt }: Membership): Partial<CompanySummary> {
  const openTodos = server.listRecords('todos').filter(({ status }) => status !== 'completed');
  const clientTodos = openTodos.filter(({ status }) => ['requested', 'in_progress'].includes(status));
  const flagStates = server.listRecords('transactions').map(({ flagState }) => flagState);
  const userComments = server.listRecords('comments').filter(({ kind }) => kind === 'user');
  const isUnread = (post: { createdAt: number; readBy: string[] }): boolean =>
    post.createdAt >= invitedAt && !post.readBy.includes(userId);
  return {
    openTodoCount: openTodos.length,
    clientTodoCount: clientTodos.length,
    submittedTodoCount: openTodos.filter(({ status }) => ['submitted', 'in_review'].includes(status)).length,
    openDueDates: clientTodos.flatMap(({ dueDate }) => dueDate ?? []).toSorted(),
    flaggedCount: flagStates.filter(flagState => flagState === 'flagged').length,
    answeredCount: flagStates.filter(flagState => flagState === 'answered').length,
    unprocessedDocumentCount: server.listRecords('documents').filter(({ status }) => status === 'uploaded')
      .length,
    unreadMessageCount: server.listRecords('messages').filter(isUnread).length,
    unreadCommentCount: userComments.filter(isUnread).length,
  };
}

/** The server's summary, the phone's copy of it and the counts on screen all equal a recount. */
export function checkSummary(server: CompanySnapshot, { user, state }: SimulatedDevice): string[] {
  const id = getMembershipId(server.companyId, user.id);
  const membership = requireFound(server.findRecord('memberships', id), 'memberships', id);
  const expected = {
    ...recountSummary(server, membership),
    lastMessageTime: Math.max(0, ...server.listRecords('messages').map(({ createdAt }) => createdAt)),
  };
  const summariesBySource = {
    server: server.findRecord('companySummaries', id),
    phone: selectActiveSummary(state),
    // A failed new to-do keeps its row and is counted, so the outbox is left out.
    screen: selectCurrentSummary({ ...state, outbox: { ...state.outbox, items: [] } }),
  };
  return Object.entries(summariesBySource).flatMap(([source, summary]) => {
    const actual = {
      ...summary,
      openDueDates: summary?.openDueDates.toSorted(),
      lastMessageTime: summary?.lastMessage?.createdAt ?? 0,
    };
    return isDeepStrictEqual(actual, { ...actual, ...expected })
      ? []
      : `summaryId=${id} source=${source} has actual=${JSON.stringify(actual)} and expected=${JSON.stringify(expected)}`;
  });
}
