import type { DocumentErrorCode, DocumentLinks } from '@footing/domain/documents/contracts';
import { findDeletionError, findUnlinkError, isStored } from '@footing/domain/documents/permissions';
import type { Document, DocumentStatus } from '@footing/domain/documents/types';
import type { OutboxItem } from '../../sync/outbox/OutboxItem';
import type { RootState } from '../createAppStore';
import { selectIsOffline, selectIsStaff, selectUserId } from './accountSelectors';
import { createAppSelector } from './createAppSelector';
import { selectOutboxItems, selectSentBytes } from './outboxSelectors';
import { selectRecord, selectRecords } from './recordSelectors';

export interface UploadState {
  status: DocumentStatus;
  /** Present while this phone holds the unsent file. */
  item?: OutboxItem;
  /** Present while this phone sends the file. */
  sentBytes?: number;
}

/** Newest first. */
export function selectDocuments(state: RootState): Document[] {
  return selectRecords(state, 'documents');
}

export const selectUnlinkedReceipts = createAppSelector([selectDocuments], documents =>
  documents.filter(({ kind, transactionId }) => kind === 'receipt' && transactionId === null),
);

const selectUploadItemsByDocumentId = createAppSelector([selectOutboxItems], items => {
  const itemsByDocumentId = new Map<string, OutboxItem>();
  for (const item of items) {
    if (item.mutation.type === 'uploadDocument') {
      itemsByDocumentId.set(item.mutation.payload.documentId, item);
    }
  }
  return itemsByDocumentId;
});

/** This phone knows the state of its own uploads before the server does. Compare results with `shallowEqual`. */
export function selectUploadState(state: RootState, document: Document): UploadState {
  const item = selectUploadItemsByDocumentId(state).get(document.id);
  if (!item || isStored(document)) {
    return { status: document.status };
  }
  if (item.status === 'failed') {
    return { status: 'failed', item };
  }
  const sentBytes = selectIsOffline(state) ? undefined : selectSentBytes(state, item.id);
  return { status: sentBytes === undefined ? 'pending' : 'uploading', item, sentBytes };
}

const selectDocumentsBySha256 = createAppSelector(
  [selectDocuments, selectUploadItemsByDocumentId],
  (documents, uploadItems) =>
    new Map(
      documents
        .filter(document => isStored(document) || uploadItems.get(document.id)?.status === 'pending')
        .map(document => [document.sha256, document]),
    ),
);

/** Returns the oldest document with the same bytes that has arrived, or that this phone is sending. */
export function selectDuplicateDocument(
  state: RootState,
  file: Pick<Document, 'id' | 'sha256'>,
): Document | undefined {
  const document = selectDocumentsBySha256(state).get(file.sha256);
  return document?.id === file.id ? undefined : document;
}

const selectCommentsWithAttachments = createAppSelector(
  [state => selectRecords(state, 'comments')],
  comments => comments.filter(comment => comment.attachmentIds.length > 0),
);

export function selectDeletionError(state: RootState, document: Document): DocumentErrorCode | null {
  const comments = selectCommentsWithAttachments(state).filter(comment =>
    comment.attachmentIds.includes(document.id),
  );
  const todos = [document, ...comments].flatMap(({ todoId }) => selectRecord(state, 'todos', todoId) ?? []);
  return findDeletionError(document, selectUserId(state), todos);
}

export function selectCanChangeLink(
  state: RootState,
  document: Document,
  field: keyof DocumentLinks,
): boolean {
  const role = selectIsStaff(state) ? 'accountant' : 'client';
  return findUnlinkError(document, field, role, selectRecords(state, 'todos')) === null;
}
