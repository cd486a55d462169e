import type { CompanySummary, MembershipRole } from '@footing/domain/companies/types';
import type { ActivityKind } from '@footing/domain/notifications/activities';
import type { CompanyScreen } from '@footing/domain/notifications/appLinks';
import type { ActivityNotice } from './ActivityNotice';

interface CountSource {
  field: keyof CompanySummary & `${string}Count`;
  kind: ActivityKind;
  screen: CompanyScreen;
  /** Omitted if it concerns both roles. */
  role?: MembershipRole;
}

const COUNT_SOURCES: CountSource[] = [
  { field: 'unreadMessageCount', kind: 'message', screen: 'messages' },
  { field: 'unreadCommentCount', kind: 'comment', screen: 'todos' },
  { field: 'clientTodoCount', kind: 'newTodo', screen: 'todos', role: 'client' },
  { field: 'flaggedCount', kind: 'question', screen: 'transactions', role: 'client' },
  { field: 'submittedTodoCount', kind: 'statusChange', screen: 'todos', role: 'accountant' },
  { field: 'answeredCount', kind: 'answer', screen: 'transactions', role: 'accountant' },
  { field: 'unprocessedDocumentCount', kind: 'upload', screen: 'documents', role: 'accountant' },
];

/** Returns a notice for each count that waits on the user and has risen since `oldSummary`. */
export function listSummaryNotices(oldSummary: CompanySummary, summary: CompanySummary): ActivityNotice[] {
  return COUNT_SOURCES.filter(({ role = summary.role }) => role === summary.role)
    .map(({ field, kind, screen }) => ({
      kind,
      count: summary[field] - oldSummary[field],
      target: { companyId: summary.companyId, screen },
      details: null,
    }))
    .filter(({ count }) => count > 0);
}
