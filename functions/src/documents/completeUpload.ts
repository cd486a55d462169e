import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import * as logger from 'firebase-functions/logger';
import { getFileKey, getThumbnailKey } from '@footing/domain/documents/fileKeys';
import { detectMimeType, isImageMimeType } from '@footing/domain/documents/fileTypes';
import { isStored } from '@footing/domain/documents/permissions';
import { fileRequestSchema } from '@footing/domain/documents/schemas';
import type { Document } from '@footing/domain/documents/types';
import { DomainError } from '@footing/domain/errors';
import { defineCallable } from '../core/defineCallable';
import { getDatabase } from '../core/firebase';
import { readDocument } from '../core/records';
import { replaceRecord } from '../core/replaceRecord';
import { getObjectStore, OBJECT_STORE_SECRETS } from '../objectStore/getObjectStore';
import { createThumbnail } from './createThumbnail';
import { findFirstScanImage } from './findFirstScanImage';
import { removeStoredFiles } from './removeStoredFiles';
import { requireDocumentAccess } from './requireDocumentAccess';
import { closeUploadSession, findMissingParts, findOpenUpload } from './uploadSessions';

async function joinParts({ id, sizeBytes }: Document): Promise<void> {
  const openUpload = await findOpenUpload(id);
  // The object store would complete an upload with parts missing.
  if (!openUpload || findMissingParts(sizeBytes, openUpload.storedParts).length > 0) {
    throw new DomainError('upload-incomplete', `documentId=${id} has missing parts`);
  }
  await getObjectStore().completeMultipartUpload(openUpload.session, openUpload.storedParts);
}

function findContentError(document: Document, content: Buffer): DomainError | null {
  const sha256 = createHash('sha256').update(content).digest('hex');
  if (content.byteLength !== document.sizeBytes || sha256 !== document.sha256) {
    return new DomainError(
      'file-corrupted',
      `Received sizeBytes=${content.byteLength} and sha256=${sha256} do not match documentId=${document.id}`,
    );
  }
  const mimeType = detectMimeType(content, document.fileName);
  if (mimeType !== document.mimeType) {
    return new DomainError(
      'file-type-not-allowed',
      `Detected mimeType=${mimeType} does not match declared mimeType=${document.mimeType}`,
    );
  }
  return null;
}

/** Updates the current version. If the document was deleted during the call, removes its files instead. */
async function updateDocument(document: Document, update: (current: Document) => Document): Promise<void> {
  const isUpdated = await getDatabase().runTransaction(async transaction => {
    const current = await readDocument<Document>('documents', document.id, transaction);
    if (current) {
      replaceRecord(transaction, 'documents', update(current));
    }
    return current !== null;
  });
  if (!isUpdated) {
    await removeStoredFiles(document);
  }
}

/** An image that cannot be decoded is still a delivered file, so a failure is only logged. */
async function storeThumbnail(document: Document, content: Buffer): Promise<void> {
  const image = isImageMimeType(document.mimeType) ? content : findFirstScanImage(content);
  if (image === null) {
    return;
  }
  try {
    const thumbnail = await createThumbnail(image, document.mimeType);
    await getObjectStore().putObject(getThumbnailKey(document), thumbnail, 'image/jpeg');
    await updateDocument(document, current => ({ ...current, hasThumbnail: true }));
  } catch (error) {
    logger.warn(`Thumbnail creation failed for documentId=${document.id}`, error);
  }
}

export const completeUpload = defineCallable<'completeUpload'>(
  {
    schema: fileRequestSchema,
    // Decoding a 48-megapixel HEIC image takes about 1 GB.
    options: { secrets: OBJECT_STORE_SECRETS, memory: '2GiB', concurrency: 2, timeoutSeconds: 120 },
  },
  async ({ fileKey }, callerUserId) => {
    const objectStore = getObjectStore();
    const document = await requireDocumentAccess(fileKey, callerUserId, 'write');
    if (isStored(document)) {
      return null;
    }
    // An earlier call can have stopped after joining the parts.
    if (!(await objectStore.hasObject(getFileKey(document)))) {
      await joinParts(document);
    }

    const content = await buffer(await objectStore.readObject(getFileKey(document)));
    const contentError = findContentError(document, content);
    if (contentError) {
      await removeStoredFiles(document);
      throw contentError;
    }

    await updateDocument(document, current =>
      isStored(current) ? current : { ...current, status: 'uploaded', uploadedAt: Date.now() },
    );
    await storeThumbnail(document, content);
    await closeUploadSession(document.id);
    return null;
  },
);
