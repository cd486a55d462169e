import type { Comment } from '../comments/types';
import type { Document } from '../documents/types';
import type { Message } from '../messages/types';
import type { EpochMs } from '../records/types';
import type { Todo, TodoStatus } from '../todos/types';
import type { FlagState } from '../transactions/types';
import type { LinkTarget } from './appLinks';

export type ActivityKind =
  'message' | 'comment' | 'newTodo' | 'statusChange' | 'question' | 'answer' | 'upload';

/** One member's action that others can be told of. Digests and toasts both derive it from the records. */
export interface Activity {
  /** The record that it is derived from. */
  sourceId: string;
  kind: ActivityKind;
  actorUserId: string;
  occurredAt: EpochMs;
  /** Includes the actor. */
  readBy: string[];
  target: LinkTarget;
  /** The new status of a `statusChange`. */
  status?: TodoStatus;
}

/** Flags are derived from their system comments, so no caller has to scan the transactions. */
export const ACTIVITY_COLLECTIONS = ['todos', 'comments', 'messages', 'documents'] as const;

export interface ActivityRecords {
  todos: Todo[];
  comments: Comment[];
  messages: Message[];
  documents: Document[];
}

const KINDS_BY_FLAG_STATE: Partial<Record<FlagState, ActivityKind>> = {
  flagged: 'question',
  answered: 'answer',
};

function getAuthoredFields(record: Comment | Message): Omit<Activity, 'kind' | 'target'> {
  const { id, authorUserId, createdAt, readBy } = record;
  return { sourceId: id, actorUserId: authorUserId, occurredAt: createdAt, readBy };
}

function deriveFromTodo({ id, companyId, createdBy, createdAt, reassignment }: Todo): Activity {
  const actorUserId = reassignment?.actorUserId ?? createdBy;
  return {
    sourceId: id,
    kind: 'newTodo',
    actorUserId,
    occurredAt: reassignment?.occurredAt ?? createdAt,
    readBy: [actorUserId],
    target: { companyId, screen: 'todo', recordId: id },
  };
}

function deriveFromComment(comment: Comment): Activity[] {
  const { companyId, todoId, transactionId, event } = comment;
  const fields = getAuthoredFields(comment);
  if (todoId) {
    const target: LinkTarget = { companyId, screen: 'todo', recordId: todoId };
    return event?.type === 'statusChanged'
      ? [{ ...fields, kind: 'statusChange', status: event.status, target }]
      : [{ ...fields, kind: 'comment', target }];
  }
  const kind = event?.type === 'flagChanged' && KINDS_BY_FLAG_STATE[event.flagState];
  return kind && transactionId
    ? [{ ...fields, kind, target: { companyId, screen: 'transaction', recordId: transactionId } }]
    : [];
}

function deriveFromMessage(message: Message): Activity {
  const target: LinkTarget = { companyId: message.companyId, screen: 'messages' };
  return { ...getAuthoredFields(message), kind: 'message', target };
}

function deriveFromDocument({ id, companyId, status, uploaderId, uploadedAt }: Document): Activity[] {
  if (status !== 'uploaded' || uploadedAt === null) {
    return [];
  }
  const target: LinkTarget = { companyId, screen: 'document', recordId: id };
  return [
    {
      sourceId: id,
      kind: 'upload',
      actorUserId: uploaderId,
      occurredAt: uploadedAt,
      readBy: [uploaderId],
      target,
    },
  ];
}

/** Oldest first. The comments of one mutation share a time, and their ids end with their index. */
function listActivities({ todos, comments, messages, documents }: ActivityRecords): Activity[] {
  return [
    ...todos.map(deriveFromTodo),
    ...comments.flatMap(deriveFromComment),
    ...messages.map(deriveFromMessage),
    ...documents.flatMap(deriveFromDocument),
  ].sort((left, right) => left.occurredAt - right.occurredAt || (left.sourceId < right.sourceId ? -1 : 1));
}

/**
 * Returns what others did after `startTime` and `userId` has not seen, oldest first. A to-do has no read
 * marker: it and its status count as seen once the user has written or read something later on it.
 */
export function listUnseenActivities(
  records: ActivityRecords,
  userId: string,
  startTime: EpochMs,
): Activity[] {
  const activities = listActivities(records).filter(({ occurredAt }) => occurredAt > startTime);
  const lastSeenTimes = new Map(
    activities
      .filter(({ readBy }) => readBy.includes(userId))
      .map(({ target, occurredAt }) => [target.recordId, occurredAt]),
  );
  const lastStatusChanges = new Map(
    activities.filter(({ kind }) => kind === 'statusChange').map(change => [change.target.recordId, change]),
  );

  return activities.filter(activity => {
    const { kind, occurredAt, readBy, target } = activity;
    const isAfterLastVisit = occurredAt > (lastSeenTimes.get(target.recordId) ?? 0);
    if (kind === 'statusChange') {
      return isAfterLastVisit && lastStatusChanges.get(target.recordId) === activity;
    }
    return kind === 'newTodo' ? isAfterLastVisit : !readBy.includes(userId);
  });
}
