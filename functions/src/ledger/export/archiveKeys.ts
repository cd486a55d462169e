import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@footing/domain/dates';
import type { EpochMs } from '@footing/domain/records/types';
import { encodeFields, toTimestamp } from '../../core/encodeRecord';
import { getDatabase } from '../../core/firebase';
import { getReference } from '../../core/records';
import { getObjectStore } from '../../objectStore/getObjectStore';

const ARCHIVES_COLLECTION = 'documentArchives';
/** Longer than it takes to build an archive and for its download URL to expire. */
const ARCHIVE_LIFETIME_MS = 2 * HOUR_MS;

/** Returns a new object key, recorded before any upload so that the object is always cleared. */
export async function reserveArchiveKey(companyId: string): Promise<string> {
  const archiveId = randomUUID();
  const key = `companies/${companyId}/exports/${archiveId}.zip`;
  await getReference(ARCHIVES_COLLECTION, archiveId).create(
    encodeFields({ companyId, key, expiresAt: Date.now() + ARCHIVE_LIFETIME_MS }),
  );
  return key;
}

export async function deleteExpiredArchives(now: EpochMs): Promise<void> {
  const query = getDatabase().collection(ARCHIVES_COLLECTION).where('expiresAt', '<=', toTimestamp(now));
  for (const snapshot of (await query.get()).docs) {
    await getObjectStore().deleteObject(snapshot.get('key'));
    await snapshot.ref.delete();
  }
}
