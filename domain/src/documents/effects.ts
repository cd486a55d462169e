import { DomainError, type ErrorDetails } from '../errors';
import type { Authorship, MutationContext } from '../mutations';
import { buildDeletion, type RecordChange } from '../records/collections';
import type { Todo } from '../todos/types';
import type { Transaction } from '../transactions/types';
import type { DocumentLinks, NewDocument } from './contracts';
import { getFileKey } from './fileKeys';
import { findDeletionError, findUnlinkError, isStored } from './permissions';
import type { Document } from './types';

/** The records that a document links to before or after a change. Deleted ones are absent. */
export interface LinkedRecords {
  todos: Todo[];
  transactions: Transaction[];
}

export interface LinkEffect {
  changes: RecordChange[];
  warning: ErrorDetails | null;
}

/** The document starts without links, because only the server can keep `receiptIds` consistent. */
export function buildNewDocument(
  { documentId, kind, file, details }: NewDocument,
  { companyId, userId, now }: Authorship,
): Document {
  return {
    id: documentId,
    companyId,
    uploaderId: userId,
    kind,
    ...file,
    ...details,
    fileKey: getFileKey({ companyId, id: documentId }),
    status: 'pending',
    hasThumbnail: false,
    transactionId: null,
    todoId: null,
    uploadedAt: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns the ids that `field` has before and after the change. */
export function getLinkedIds(
  document: Document,
  links: Partial<DocumentLinks>,
  field: keyof DocumentLinks,
): string[] {
  return [...new Set([document[field], links[field]])].filter(id => typeof id === 'string');
}

function syncReceiptIds(document: Document, transactions: Transaction[]): RecordChange[] {
  return transactions.flatMap(transaction => {
    const isLinked = transaction.id === document.transactionId;
    if (isLinked === transaction.receiptIds.includes(document.id)) {
      return [];
    }
    const receiptIds = isLinked
      ? [...transaction.receiptIds, document.id]
      : transaction.receiptIds.filter(receiptId => receiptId !== document.id);
    return { collection: 'transactions', record: { ...transaction, receiptIds } };
  });
}

/** A link to a deleted record is skipped with a warning, so that the file itself is still delivered. */
export function applyLinkChange(
  document: Document,
  links: Partial<DocumentLinks>,
  { todos, transactions }: LinkedRecords,
  { actor }: MutationContext,
): LinkEffect {
  const linkedDocument = { ...document };
  let warning: ErrorDetails | null = null;

  for (const field of ['todoId', 'transactionId'] as const) {
    const targetId = links[field];
    if (targetId === undefined || targetId === document[field]) {
      continue;
    }
    const errorCode = findUnlinkError(document, field, actor.role, todos);
    if (errorCode) {
      throw new DomainError(errorCode, `${field} of documentId=${document.id} can no longer change`);
    }
    const targets = field === 'todoId' ? todos : transactions;
    if (targetId === null || targets.some(target => target.id === targetId)) {
      linkedDocument[field] = targetId;
    } else {
      warning = { code: 'link-target-deleted', params: { context: field, fileName: document.fileName } };
    }
  }

  return {
    changes: [
      { collection: 'documents', record: linkedDocument },
      ...syncReceiptIds(linkedDocument, transactions),
    ],
    warning,
  };
}

/** `todos` must include those that hold the document through a comment. */
export function applyDeletion(
  document: Document,
  { todos, transactions }: LinkedRecords,
  { actor, now }: MutationContext,
): RecordChange[] {
  const errorCode = findDeletionError(document, actor.userId, todos);
  if (errorCode) {
    throw new DomainError(errorCode, `userId=${actor.userId} cannot delete documentId=${document.id}`);
  }
  return [
    buildDeletion('documents', document, now),
    ...syncReceiptIds({ ...document, transactionId: null }, transactions),
  ];
}

/** Skips documents whose bytes have not arrived. */
export function applyProcessedChange(documents: Document[], isProcessed: boolean): RecordChange[] {
  const status = isProcessed ? 'processed' : 'uploaded';
  return documents
    .filter(isStored)
    .map(document => ({ collection: 'documents', record: { ...document, status } }));
}
