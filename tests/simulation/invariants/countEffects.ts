import { isStored } from '@footing/domain/documents/permissions';
import type { Mutation, MutationType } from '@footing/domain/mutations';
import type { Action } from '../ActionLog';
import type { CompanySnapshot } from './CompanySnapshot';

interface Evidence {
  action: Action;
  allActions: Action[];
  server: CompanySnapshot;
}

/** Returns null when a later action has erased every trace of this one. */
type EffectCounter<Type extends MutationType> = (
  payload: Mutation<Type>['payload'],
  evidence: Evidence,
) => number | null;

/** Used only where the effect itself is no longer visible, because a receipt is the server's own claim. */
function countReceipts({ action: { item }, server }: Evidence): number {
  return server.findRecord('mutationReceipts', `${item.companyId}_${item.userId}_${item.id}`) ? 1 : 0;
}

/** Whether `storedText` comes from an edit that may be applied after this one. Such fields have one writer. */
function isOverwritten(storedText: string | null, { action, allActions }: Evidence): boolean {
  const writer = allActions.find(({ text }) => text === storedText);
  return writer !== undefined && (writer.index > action.index || writer.wasSuspended || writer.wasDiscarded);
}

function countHistoryEntries({ action, server }: Evidence): number {
  return server.listRecords('comments').filter(({ event }) => {
    const newValue = event && 'newValue' in event ? event.newValue : null;
    const text = event && 'text' in event ? event.text : null;
    return (newValue ?? text) === action.text;
  }).length;
}

function countSystemComments({ action: { item }, server }: Evidence): number {
  const commentId = `${item.id}_${item.userId}_0`;
  return server.findRecord('comments', commentId) || server.isDeleted('comments', commentId) ? 1 : 0;
}

function countPosts(collection: 'comments' | 'messages', id: string, { action, server }: Evidence): number {
  const records = server.listRecords(collection).filter(({ body }) => body === action.text);
  return records.length + Number(server.isDeleted(collection, id));
}

function countReadMarkers(collection: 'comments' | 'messages', ids: string[], evidence: Evidence): number {
  const markerCounts = ids
    .flatMap(id => evidence.server.findRecord(collection, id) ?? [])
    .map(({ readBy }) => readBy.filter(userId => userId === evidence.action.item.userId).length);
  return markerCounts.find(count => count !== 1) ?? countReceipts(evidence);
}

const EFFECT_COUNTERS: { [Type in MutationType]?: EffectCounter<Type> } = {
  createTodo: ({ todoId }, { action, server }) =>
    server.listRecords('todos').filter(({ title }) => title === action.text).length +
    Number(server.isDeleted('todos', todoId)),
  updateTodo({ todoId }, evidence) {
    const todo = evidence.server.findRecord('todos', todoId);
    if (todo?.description === evidence.action.text) {
      return 1;
    }
    return !todo || isOverwritten(todo.description, evidence) ? countReceipts(evidence) : 0;
  },
  transitionTodo: (_payload, evidence) => countSystemComments(evidence),
  deleteTodo: ({ todoId }, evidence) =>
    evidence.server.findRecord('todos', todoId) ? 0 : countReceipts(evidence),

  createComment: ({ commentId }, evidence) => countPosts('comments', commentId, evidence),
  createMessage: ({ messageId }, evidence) => countPosts('messages', messageId, evidence),
  markCommentsRead: ({ commentIds }, evidence) => countReadMarkers('comments', commentIds, evidence),
  markMessagesRead: ({ messageIds }, evidence) => countReadMarkers('messages', messageIds, evidence),

  editTransaction: (_payload, evidence) => countHistoryEntries(evidence),
  answerFlag: (_payload, evidence) => countHistoryEntries(evidence),
  // Withdrawing or resolving a flag that is already in that state succeeds and writes nothing.
  transitionFlags: ({ toState }, evidence) =>
    toState === 'flagged'
      ? countHistoryEntries(evidence)
      : countSystemComments(evidence) || countReceipts(evidence),

  uploadDocument({ documentId, links: { todoId, transactionId } }, { server }) {
    const document = server.findRecord('documents', documentId);
    if (!document) {
      return server.isDeleted('documents', documentId) ? null : 0;
    }
    const expectedTodoId = todoId && server.findRecord('todos', todoId) ? todoId : null;
    return Number(
      isStored(document) && document.todoId === expectedTodoId && document.transactionId === transactionId,
    );
  },
  updateDocument({ documentId }, evidence) {
    const note = evidence.server.findRecord('documents', documentId)?.note ?? null;
    if (note === evidence.action.text) {
      return 1;
    }
    return evidence.server.isDeleted('documents', documentId) || isOverwritten(note, evidence) ? null : 0;
  },
  deleteDocument: ({ documentId }, evidence) =>
    evidence.server.findRecord('documents', documentId) ? 0 : countReceipts(evidence),
  setDocumentsProcessed({ documentIds }, evidence) {
    const documents = documentIds.flatMap(id => evidence.server.findRecord('documents', id) ?? []);
    return documents.every(({ status }) => status === 'processed') ? countReceipts(evidence) : 0;
  },
};

/** Returns how many times the server applied the action, or null if that can no longer be seen. */
export function countEffects(evidence: Evidence): number | null {
  const { type, payload } = evidence.action.item.mutation;
  const countTypeEffects = EFFECT_COUNTERS[type] as EffectCounter<MutationType> | undefined;
  if (!countTypeEffects) {
    throw new Error(`EFFECT_COUNTERS has no entry for type=${type}`);
  }
  return countTypeEffects(payload, evidence);
}
