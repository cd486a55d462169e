import { onSchedule } from 'firebase-functions/v2/scheduler';
import { DAY_MS } from '@footing/domain/dates';
import { toTimestamp } from '../core/encodeRecord';
import { getDatabase } from '../core/firebase';
import { OBJECT_STORE_SECRETS } from '../objectStore/getObjectStore';
import { closeUploadSession, UPLOAD_SESSIONS_COLLECTION } from './uploadSessions';

const MAX_INACTIVITY_MS = 7 * DAY_MS;

/** Removes only the parts. The Document stays, so a phone that returns later starts the upload again. */
export const clearAbandonedUploads = onSchedule(
  { schedule: 'every 24 hours', secrets: OBJECT_STORE_SECRETS, timeoutSeconds: 540 },
  async () => {
    const abandonedSessions = await getDatabase()
      .collection(UPLOAD_SESSIONS_COLLECTION)
      .where('updatedAt', '<', toTimestamp(Date.now() - MAX_INACTIVITY_MS))
      .get();
    for (const { id } of abandonedSessions.docs) {
      await closeUploadSession(id);
    }
  },
);
