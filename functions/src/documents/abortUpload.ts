import { isStored } from '@footing/domain/documents/permissions';
import { fileRequestSchema } from '@footing/domain/documents/schemas';
import { defineCallable } from '../core/defineCallable';
import { OBJECT_STORE_SECRETS } from '../objectStore/getObjectStore';
import { requireDocumentAccess } from './requireDocumentAccess';
import { closeUploadSession } from './uploadSessions';

export const abortUpload = defineCallable<'abortUpload'>(
  { schema: fileRequestSchema, options: { secrets: OBJECT_STORE_SECRETS } },
  async ({ fileKey }, callerUserId) => {
    const document = await requireDocumentAccess(fileKey, callerUserId, 'write');
    if (!isStored(document)) {
      await closeUploadSession(document.id);
    }
    return null;
  },
);
