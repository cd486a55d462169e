import type { Query, Timestamp, Transaction } from 'firebase-admin/firestore';
import { getMemberName } from '@footing/domain/companies/membership';
import type { Company, CompanySummary, LastMessage, Membership } from '@footing/domain/companies/types';
import type { Message } from '@footing/domain/messages/types';
import { WAITING_ON_CLIENT_STATUSES, WAITING_ON_STAFF_STATUSES } from '@footing/domain/todos/todoStatus';
import type { Todo } from '@footing/domain/todos/types';
import { toTimestamp } from '../core/encodeRecord';
import { getDatabase } from '../core/firebase';
import {
  CompanyRecordReader,
  decodeQuerySnapshot,
  decodeSnapshot,
  getReference,
  queryCompanyRecords,
} from '../core/records';
import { recountFlags } from './recountFlags';

const MAX_PREVIEW_LENGTH = 140;

export type RecountedSummary = Omit<CompanySummary, 'updatedAt'>;

type MemberFields = Pick<
  CompanySummary,
  'id' | 'userId' | 'role' | 'unreadMessageCount' | 'unreadCommentCount'
>;

type SharedFields = Omit<RecountedSummary, keyof MemberFields>;

export interface Recount {
  /** The summaries reflect every write that was committed up to this time. */
  readTime: Timestamp;
  summaries: RecountedSummary[];
}

async function countRecords(query: Query, transaction: Transaction): Promise<number> {
  return (await transaction.get(query.count())).data().count;
}

/** Firestore has no `array-not-contains`, so the read records are subtracted from the total. */
async function countUnread(query: Query, membership: Membership, transaction: Transaction): Promise<number> {
  const sinceInvitation = query
    .where('createdAt', '>=', toTimestamp(membership.invitedAt))
    .orderBy('createdAt', 'desc');
  const [totalCount, readCount] = await Promise.all([
    countRecords(sinceInvitation, transaction),
    countRecords(sinceInvitation.where('readBy', 'array-contains', membership.userId), transaction),
  ]);
  return totalCount - readCount;
}

async function readMemberFields(membership: Membership, transaction: Transaction): Promise<MemberFields> {
  const messages = queryCompanyRecords('messages', membership.companyId);
  const comments = queryCompanyRecords('comments', membership.companyId).where('kind', '==', 'user');
  const [unreadMessageCount, unreadCommentCount] = await Promise.all([
    countUnread(messages, membership, transaction),
    countUnread(comments, membership, transaction),
  ]);
  const { id, userId, role } = membership;
  return { id, userId, role, unreadMessageCount, unreadCommentCount };
}

async function readPreview(message: Message, transaction: Transaction): Promise<string> {
  if (message.body) {
    // Slicing by code point cannot split a surrogate pair.
    return [...message.body].slice(0, MAX_PREVIEW_LENGTH).join('');
  }
  const records = new CompanyRecordReader(message.companyId, transaction);
  const [attachment] = await records.findRecords('documents', message.attachmentIds);
  return attachment?.fileName ?? '';
}

async function readLastMessage(
  companyId: string,
  memberships: Membership[],
  transaction: Transaction,
): Promise<LastMessage | null> {
  const query = queryCompanyRecords('messages', companyId).orderBy('createdAt', 'desc').limit(1);
  const [message] = decodeQuerySnapshot<Message>(await transaction.get(query));
  if (!message) {
    return null;
  }
  const author = memberships.find(membership => membership.userId === message.authorUserId);
  return {
    authorUserId: message.authorUserId,
    authorName: author ? getMemberName(author) : '',
    preview: await readPreview(message, transaction),
    createdAt: message.createdAt,
  };
}

async function readSharedFields(
  company: Company,
  memberships: Membership[],
  transaction: Transaction,
): Promise<SharedFields> {
  const todos = queryCompanyRecords('todos', company.id);
  const documents = queryCompanyRecords('documents', company.id);
  const [clientTodos, submittedTodoCount, { flagCounts }, unprocessedDocumentCount, lastMessage] =
    await Promise.all([
      transaction.get(todos.where('status', 'in', WAITING_ON_CLIENT_STATUSES).select('dueDate')),
      countRecords(todos.where('status', 'in', WAITING_ON_STAFF_STATUSES), transaction),
      recountFlags(company.id, transaction),
      countRecords(documents.where('status', '==', 'uploaded'), transaction),
      readLastMessage(company.id, memberships, transaction),
    ]);
  return {
    companyId: company.id,
    companyName: company.name,
    companyStatus: company.status,
    currency: company.currency,
    timeZone: company.timeZone,
    lastRemindedAt: company.lastRemindedAt,
    openTodoCount: clientTodos.size + submittedTodoCount,
    clientTodoCount: clientTodos.size,
    submittedTodoCount,
    openDueDates: decodeQuerySnapshot<Pick<Todo, 'id' | 'dueDate'>>(clientTodos)
      .flatMap(todo => todo.dueDate ?? [])
      .sort(),
    ...flagCounts,
    unprocessedDocumentCount,
    lastMessage,
  };
}

/** Computes each current member's summary. A read-only transaction has one read time and takes no locks. */
export function recountCompany(companyId: string): Promise<Recount> {
  return getDatabase().runTransaction(
    async transaction => {
      const companySnapshot = await transaction.get(getReference('companies', companyId));
      const { readTime } = companySnapshot;
      const company = decodeSnapshot<Company>(companySnapshot);
      if (!company) {
        return { readTime, summaries: [] };
      }
      const memberships = decodeQuerySnapshot<Membership>(
        await transaction.get(queryCompanyRecords('memberships', companyId)),
      );
      const currentMemberships = memberships.filter(membership => membership.removedAt === null);
      const [sharedFields, memberFields] = await Promise.all([
        readSharedFields(company, memberships, transaction),
        Promise.all(currentMemberships.map(membership => readMemberFields(membership, transaction))),
      ]);
      const summaries = memberFields.map(fields => ({ ...sharedFields, ...fields }));
      return { readTime, summaries };
    },
    { readOnly: true },
  );
}
