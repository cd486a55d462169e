import { parseFileKey } from '@footing/domain/documents/fileKeys';
import { isStored } from '@footing/domain/documents/permissions';
import { fileRequestSchema } from '@footing/domain/documents/schemas';
import { DomainError } from '@footing/domain/errors';
import { defineCallable } from '../core/defineCallable';
import { getObjectStore, OBJECT_STORE_SECRETS } from '../objectStore/getObjectStore';
import { requireDocumentAccess } from './requireDocumentAccess';

export const getDownloadUrl = defineCallable<'getDownloadUrl'>(
  { schema: fileRequestSchema, options: { secrets: OBJECT_STORE_SECRETS } },
  async ({ fileKey }, callerUserId) => {
    const document = await requireDocumentAccess(fileKey, callerUserId, 'read');
    const isAvailable = parseFileKey(fileKey).isThumbnail ? document.hasThumbnail : isStored(document);
    if (!isAvailable) {
      throw new DomainError('file-not-uploaded', `fileKey=${fileKey} has no verified object`);
    }
    return { url: await getObjectStore().signDownloadUrl(fileKey) };
  },
);
