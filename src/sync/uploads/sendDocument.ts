import type { DocumentLinks, DocumentMutations, NewDocument } from '@footing/domain/documents/contracts';
import { buildNewDocument } from '@footing/domain/documents/effects';
import { getFileKey } from '@footing/domain/documents/fileKeys';
import type { Document, DocumentStatus } from '@footing/domain/documents/types';
import { DomainError, getErrorDetails, isTransientErrorCode } from '@footing/domain/errors';
import type { MutationResponse } from '@footing/domain/mutations';
import type { RecordChange } from '@footing/domain/records/collections';
import type { CompanyRecord } from '@footing/domain/records/types';
import { withTimeout } from '../../services/withTimeout';
import type { SendContext } from '../mutations/MutationDefinition';
import { getAuthorship, sendOwnedRecord } from '../mutations/senders';
import { getLocalFilePath } from './localPaths';
import { recordRecentFile } from './recentFiles';

function updateFields(
  documentId: string,
  fields: object,
  { item, backend }: SendContext,
): Promise<CompanyRecord> {
  const { userId, companyId } = item;
  return backend.ownerWrites.updateRecord({
    collection: 'documents',
    id: documentId,
    userId,
    companyId,
    fields,
  });
}

async function writeStatus(
  documentId: string,
  status: DocumentStatus,
  context: SendContext,
): Promise<Document> {
  return (await withTimeout(updateFields(documentId, { status }, context))) as Document;
}

function hasLinks({ todoId, transactionId }: DocumentLinks): boolean {
  return todoId !== null || transactionId !== null;
}

function sendLinks(
  { documentId, links }: NewDocument,
  { item, backend }: SendContext,
): Promise<MutationResponse> {
  // Both items of an upload can send this call, so the document's id is the idempotency key.
  const request = { documentId, links, mutationId: documentId, companyId: item.companyId };
  return backend.callMutation('linkDocument', request);
}

export async function sendNewDocument(payload: NewDocument, context: SendContext): Promise<MutationResponse> {
  const record = buildNewDocument(payload, getAuthorship(context));
  const response = await sendOwnedRecord({ collection: 'documents', record }, context);
  return hasLinks(payload.links) ? sendLinks(payload, context) : response;
}

async function prepareRecord(payload: NewDocument, context: SendContext): Promise<MutationResponse> {
  try {
    const storedDocument = await writeStatus(payload.documentId, 'uploading', context);
    // The `createDocument` item can have been refused between its two requests.
    if (hasLinks(payload.links) && !hasLinks(storedDocument)) {
      return await sendLinks(payload, context);
    }
  } catch (error) {
    const { code } = getErrorDetails(error);
    if (code !== 'record-not-found' && code !== 'permission-denied') {
      throw error;
    }
    // Either the `createDocument` item was refused for a cause that has ended since, or the response to the
    // completion was lost. In the second case this replay changes nothing.
    return sendNewDocument(payload, context);
  }
  return { changes: [], warning: null };
}

export async function sendDocumentFile(
  payload: NewDocument,
  context: SendContext,
): Promise<MutationResponse> {
  const { item, fileStore, localFiles, storage, onProgress } = context;
  const document = { id: payload.documentId, companyId: item.companyId, mimeType: payload.file.mimeType };
  const localPath = getLocalFilePath(item.userId, document);
  try {
    if (!(await localFiles.hasFile(localPath))) {
      throw new DomainError('local-file-missing', `relativePath=${localPath} does not exist`);
    }
    const response = await prepareRecord(payload, context);
    await fileStore.upload(localFiles.getUri(localPath), getFileKey(document), onProgress);
    await recordRecentFile(
      { storage, userId: item.userId },
      {
        id: document.id,
        companyId: item.companyId,
        sizeBytes: payload.file.sizeBytes,
        usedAt: item.createdAt,
      },
    );
    return response;
  } catch (error) {
    const { code } = getErrorDetails(error);
    if (code === 'record-not-found') {
      // Only the uploader can delete the document, which is how they cancel a running upload.
      return { changes: [], warning: null };
    }
    // This status is for other members. It is not awaited, since it cannot settle while the phone is offline.
    writeStatus(document.id, isTransientErrorCode(code) ? 'pending' : 'failed', context).catch(
      () => undefined,
    );
    throw error;
  }
}

export async function sendDocumentFields(
  { documentId, fields }: DocumentMutations['updateDocument'],
  context: SendContext,
): Promise<MutationResponse> {
  try {
    const record = await updateFields(documentId, fields, context);
    return { changes: [{ collection: 'documents', record } as RecordChange], warning: null };
  } catch (error) {
    // The service has ruled out the membership, the company and a deletion, which leaves one rule.
    throw getErrorDetails(error).code === 'permission-denied'
      ? new DomainError('document-processed', `documentId=${documentId} is no longer editable`)
      : error;
  }
}

export async function sendUploadDiscard(
  { documentId }: DocumentMutations['discardUpload'],
  { item, backend, fileStore }: SendContext,
): Promise<MutationResponse> {
  const request = { documentId, mutationId: item.id, companyId: item.companyId };
  await fileStore.remove(getFileKey({ id: documentId, companyId: item.companyId }));
  return backend.callMutation('deleteDocument', request);
}
