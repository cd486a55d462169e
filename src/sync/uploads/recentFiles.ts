import type { Document } from '@footing/domain/documents/types';
import type { EpochMs } from '@footing/domain/records/types';
import type { KeyValueStorage } from '../../platform/device';
import { getReplicaPrefix, getReplicasPrefix } from '../storage/storageKeys';
import { readValues, removeMatchingValues, removeValues, writeValues } from '../storage/storedValues';

export const MAX_RECENT_FILE_COUNT = 100;
export const MAX_RECENT_SIZE_BYTES = 200 * 1024 * 1024;

const KEY_SEGMENT = 'recentFiles/';

/** A file that was opened or sent on this phone. Its copy is kept, so that it opens offline. */
interface RecentFile extends Pick<Document, 'id' | 'companyId' | 'sizeBytes'> {
  usedAt: EpochMs;
}

interface UserStorage {
  storage: KeyValueStorage;
  userId: string;
}

/** The entries are part of the company's replica, and are removed with it. */
function getEntryPrefix(userId: string, companyId: string): string {
  return `${getReplicaPrefix(userId, companyId)}${KEY_SEGMENT}`;
}

function getEntryKey(userId: string, { id, companyId }: RecentFile): string {
  return `${getEntryPrefix(userId, companyId)}${id}`;
}

export async function recordRecentFile({ storage, userId }: UserStorage, file: RecentFile): Promise<void> {
  await writeValues(storage, { [getEntryKey(userId, file)]: file });
}

/** Evicts the least recently used entries beyond the limits, and resolves the ids of the others. */
export async function trimRecentFiles({ storage, userId }: UserStorage): Promise<Set<string>> {
  const keys = (await storage.getAllKeys()).filter(
    key => key.startsWith(getReplicasPrefix(userId)) && key.includes(KEY_SEGMENT),
  );
  const files = (await readValues<RecentFile>(storage, keys)).flatMap(file => file ?? []);
  const keptIds = new Set<string>();
  let totalBytes = 0;
  for (const file of files.sort((left, right) => right.usedAt - left.usedAt)) {
    totalBytes += file.sizeBytes;
    if (keptIds.size < MAX_RECENT_FILE_COUNT && totalBytes <= MAX_RECENT_SIZE_BYTES) {
      keptIds.add(file.id);
    } else {
      await removeValues(storage, [getEntryKey(userId, file)]);
    }
  }
  return keptIds;
}

export function evictDeletedFiles(
  { storage, userId }: UserStorage,
  companyId: string,
  hasDocument: (documentId: string) => boolean,
): Promise<void> {
  const prefix = getEntryPrefix(userId, companyId);
  return removeMatchingValues(
    storage,
    key => key.startsWith(prefix) && !hasDocument(key.slice(prefix.length)),
  );
}
