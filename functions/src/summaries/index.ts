import type { Comment } from '@footing/domain/comments/types';
import type { Company, Membership } from '@footing/domain/companies/types';
import type { Document } from '@footing/domain/documents/types';
import type { Message } from '@footing/domain/messages/types';
import type { Todo } from '@footing/domain/todos/types';
import { defineSummaryTrigger } from './defineSummaryTrigger';

// Transactions have no trigger, so that an import stays cheap. A callable that changes flags recomputes.

export const summarizeCompanyChange = defineSummaryTrigger<Company>('companies', company => [
  company.name,
  company.status,
  company.currency,
  company.timeZone,
  company.lastRemindedAt,
]);

export const summarizeMembershipChange = defineSummaryTrigger<Membership>('memberships', membership => [
  membership.role,
  membership.displayName,
  membership.email,
  membership.invitedAt,
  membership.removedAt,
]);

// No summary depends on a reassignment, but digests find the changed companies through their recounts.
export const summarizeTodoChange = defineSummaryTrigger<Todo>('todos', todo =>
  todo.status === 'completed' ? null : [todo.status, todo.dueDate, todo.reassignment],
);

export const summarizeCommentChange = defineSummaryTrigger<Comment>('comments', comment =>
  comment.kind === 'user' ? comment.readBy : null,
);

// A document in any status is an input, because the last message's preview can be its file name.
export const summarizeDocumentChange = defineSummaryTrigger<Document>('documents', document => [
  document.status === 'uploaded',
  document.fileName,
]);

export const summarizeMessageChange = defineSummaryTrigger<Message>('messages', message => message.readBy);
