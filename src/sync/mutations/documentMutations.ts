import type { DocumentLinks, DocumentMutations, NewDocument } from '@footing/domain/documents/contracts';
import {
  applyDeletion,
  applyLinkChange,
  applyProcessedChange,
  buildNewDocument,
  getLinkedIds,
  type LinkedRecords,
} from '@footing/domain/documents/effects';
import type { Document, DocumentDetails } from '@footing/domain/documents/types';
import { formatDecimalAmount } from '@footing/domain/money';
import type { MutationContext } from '@footing/domain/mutations';
import type { RecordChange } from '@footing/domain/records/collections';
import { i18n } from '../../i18n/i18n';
import {
  sendDocumentFields,
  sendDocumentFile,
  sendNewDocument,
  sendUploadDiscard,
} from '../uploads/sendDocument';
import type { MutationDefinitions, MutationOrdering, RecordView } from './MutationDefinition';
import {
  getChangeOrdering,
  getCreationKey,
  getNewRecordKeys,
  getRecordKey,
  getTodoUploadsKey,
} from './orderingKeys';
import { sendToCallable } from './senders';

/** A link follows its target without requiring it. "Reviewed" and "Mark as submitted" wait for the link. */
function addLinkOrdering(
  ordering: MutationOrdering,
  { todoId, transactionId }: Partial<DocumentLinks>,
): MutationOrdering {
  const transactionKeys = transactionId ? [getRecordKey('transactions', transactionId)] : [];
  const todoKeys = todoId ? [getCreationKey('todos', todoId)] : [];
  return {
    ...ordering,
    provides: [...ordering.provides, ...transactionKeys, ...(todoId ? [getTodoUploadsKey(todoId)] : [])],
    follows: [...(ordering.follows ?? []), ...transactionKeys, ...todoKeys],
  };
}

function findLinkedRecords(
  view: RecordView,
  document: Document,
  links: Partial<DocumentLinks>,
): LinkedRecords {
  return {
    todos: getLinkedIds(document, links, 'todoId').flatMap(id => view.findRecord('todos', id) ?? []),
    transactions: getLinkedIds(document, links, 'transactionId').flatMap(
      id => view.findRecord('transactions', id) ?? [],
    ),
  };
}

function getCreationChanges(
  payload: NewDocument,
  view: RecordView,
  context: MutationContext,
): RecordChange[] {
  const { documentId, links } = payload;
  if (view.isDeleted('documents', documentId)) {
    return [];
  }
  // The server's version arrives without links first.
  const document =
    view.findRecord('documents', documentId) ??
    buildNewDocument(payload, { ...context, userId: context.actor.userId });
  return applyLinkChange(document, links, findLinkedRecords(view, document, links), context).changes;
}

function getDeletionChanges(
  { documentId }: { documentId: string },
  view: RecordView,
  context: MutationContext,
): RecordChange[] {
  const document = view.requireRecord('documents', documentId);
  return applyDeletion(document, findLinkedRecords(view, document, {}), context);
}

function getFileName(view: RecordView, documentId: string): string {
  return view.findRecord('documents', documentId)?.fileName ?? '';
}

function joinTypedText(fileName: string, details: Partial<DocumentDetails>): string {
  const { vendor, amountCents, billDate, dueDate, taxYear, note } = details;
  const amount = typeof amountCents === 'number' && formatDecimalAmount(amountCents);
  return [fileName, vendor, amount, billDate, dueDate, taxYear, note].filter(Boolean).join('\n');
}

export const documentMutations: MutationDefinitions<DocumentMutations> = {
  // The upload item holds the same payload and is the one that the user sees, retries and discards.
  createDocument: {
    isBackground: true,
    getOrdering: ({ documentId, links }) =>
      addLinkOrdering({ provides: getNewRecordKeys('documents', documentId) }, links),
    getOptimisticChanges: getCreationChanges,
    sendToServer: sendNewDocument,
  },

  uploadDocument: {
    lane: 'upload',
    isCreation: true,
    getOrdering({ documentId, links, commentTodoId }) {
      const todoId = links.todoId ?? commentTodoId;
      // It provides no record key, so that an edit, a link or a deletion never waits for the bytes.
      return {
        provides: todoId ? [getTodoUploadsKey(todoId)] : [],
        requires: [getCreationKey('documents', documentId)],
      };
    },
    getOptimisticChanges: (payload, view, context) =>
      view.findRecord('documents', payload.documentId) ? [] : getCreationChanges(payload, view, context),
    sendToServer: sendDocumentFile,
    describeItem: ({ kind, file, details }) => ({
      title: i18n.t(`documents:outbox.upload.${kind}`),
      text: joinTypedText(file.fileName, details),
    }),
    getDiscardMutations: ({ documentId }) => [{ type: 'discardUpload', payload: { documentId } }],
  },

  discardUpload: {
    isBackground: true,
    getOrdering: ({ documentId }) => getChangeOrdering('documents', [documentId]),
    getOptimisticChanges: getDeletionChanges,
    sendToServer: sendUploadDiscard,
  },

  updateDocument: {
    getOrdering: ({ documentId }) => getChangeOrdering('documents', [documentId]),
    getOptimisticChanges: ({ documentId, fields }, view) => [
      { collection: 'documents', record: { ...view.requireRecord('documents', documentId), ...fields } },
    ],
    sendToServer: sendDocumentFields,
    describeItem: ({ documentId, fields }, view) => ({
      title: i18n.t('documents:outbox.update'),
      text: joinTypedText(getFileName(view, documentId), fields),
    }),
  },

  linkDocument: {
    getOrdering: ({ documentId, links }) =>
      addLinkOrdering(getChangeOrdering('documents', [documentId]), links),
    getOptimisticChanges({ documentId, links }, view, context) {
      const document = view.requireRecord('documents', documentId);
      return applyLinkChange(document, links, findLinkedRecords(view, document, links), context).changes;
    },
    sendToServer: sendToCallable,
    describeItem: ({ documentId, links }, view) => ({
      title: i18n.t(
        links.todoId || links.transactionId ? 'documents:outbox.link' : 'documents:outbox.unlink',
      ),
      text: getFileName(view, documentId),
    }),
  },

  deleteDocument: {
    getOrdering: ({ documentId }) => getChangeOrdering('documents', [documentId]),
    getOptimisticChanges: getDeletionChanges,
    sendToServer: sendToCallable,
    describeItem: ({ fileName }) => ({ title: i18n.t('documents:outbox.delete'), text: fileName }),
  },

  setDocumentsProcessed: {
    getOrdering: ({ documentIds }) => getChangeOrdering('documents', documentIds),
    getOptimisticChanges({ documentIds, isProcessed }, view) {
      const documents = documentIds.flatMap(id => view.findRecord('documents', id) ?? []);
      return applyProcessedChange(documents, isProcessed);
    },
    sendToServer: sendToCallable,
    describeItem: ({ documentIds, isProcessed }, view) => ({
      title: i18n.t(isProcessed ? 'documents:markProcessed' : 'documents:markUnprocessed'),
      text: documentIds
        .map(id => getFileName(view, id))
        .filter(Boolean)
        .join('\n'),
    }),
  },
};
