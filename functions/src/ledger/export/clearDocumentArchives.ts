import { onSchedule } from 'firebase-functions/v2/scheduler';
import { OBJECT_STORE_SECRETS } from '../../objectStore/getObjectStore';
import { deleteExpiredArchives } from './archiveKeys';

/** An archive holds copies of documents, which must not outlive their deletion. */
export const clearDocumentArchives = onSchedule(
  { schedule: 'every 6 hours', secrets: OBJECT_STORE_SECRETS },
  () => deleteExpiredArchives(Date.now()),
);
