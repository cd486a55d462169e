import { getFileKey } from '@footing/domain/documents/fileKeys';
import { requireAllowedSize } from '@footing/domain/documents/fileLimits';
import { isStored } from '@footing/domain/documents/permissions';
import { fileRequestSchema } from '@footing/domain/documents/schemas';
import type { Document } from '@footing/domain/documents/types';
import { defineCallable } from '../core/defineCallable';
import { getObjectStore, OBJECT_STORE_SECRETS } from '../objectStore/getObjectStore';
import { requireDocumentAccess } from './requireDocumentAccess';
import {
  closeUploadSession,
  findMissingParts,
  findOpenUpload,
  saveUploadSession,
  type OpenUpload,
} from './uploadSessions';

async function startUpload(document: Document): Promise<OpenUpload> {
  await closeUploadSession(document.id);
  const upload = await getObjectStore().createMultipartUpload(getFileKey(document), document.mimeType);
  return { session: { ...upload, id: document.id, companyId: document.companyId }, storedParts: [] };
}

export const getUploadTargets = defineCallable<'getUploadTargets'>(
  { schema: fileRequestSchema, options: { secrets: OBJECT_STORE_SECRETS } },
  async ({ fileKey }, callerUserId) => {
    const objectStore = getObjectStore();
    const document = await requireDocumentAccess(fileKey, callerUserId, 'write');
    const { sizeBytes } = document;
    requireAllowedSize(sizeBytes);
    if (isStored(document) || (await objectStore.hasObject(getFileKey(document)))) {
      return { sizeBytes, targets: [] };
    }

    const { session, storedParts } = (await findOpenUpload(document.id)) ?? (await startUpload(document));
    await saveUploadSession(session);
    const targets = await Promise.all(
      findMissingParts(sizeBytes, storedParts).map(async ({ partNumber, start, end }) => ({
        url: await objectStore.signPartUrl(session, partNumber, end - start),
        start,
        end,
      })),
    );
    return { sizeBytes, targets };
  },
);
