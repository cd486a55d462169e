import type { SessionContext } from './SessionContext';
import { getExportsDirectory } from './storage/ledgerPaths';
import {
  getAccountPrefix,
  getCollectionPrefix,
  getReplicaPrefix,
  getReplicasPrefix,
} from './storage/storageKeys';
import { readStoredText, removeMatchingValues } from './storage/storedValues';
import { getThumbnailsDirectory } from './uploads/localPaths';
import { removeUnusedFiles } from './uploads/removeUnusedFiles';

// A server copy can be fetched again. The outbox, drafts and their files cannot, so they stay.

type UserStorage = Pick<SessionContext, 'userId' | 'storage' | 'localFiles'>;

/** Deletes a company's replica, and the files that were downloaded from it. */
export async function removeCompanyCopies(userStorage: UserStorage, companyId: string): Promise<void> {
  const { userId, storage, localFiles } = userStorage;
  const replicaPrefix = getReplicaPrefix(userId, companyId);
  const documentsText = await readStoredText(storage, getCollectionPrefix(userId, companyId, 'documents'));
  await removeMatchingValues(storage, key => key.startsWith(replicaPrefix));
  await removeUnusedFiles(userStorage, storage, documentId => documentsText.includes(documentId));
  await localFiles.removePath(`${getThumbnailsDirectory(userId)}/${companyId}`);
  await localFiles.removePath(`${getExportsDirectory(userId)}/${companyId}`);
}

/** Deletes the profile, and the copies of every company. The user's session must have stopped. */
export async function removeUserCopies(userStorage: UserStorage): Promise<void> {
  const { userId, storage, localFiles } = userStorage;
  // A download that finished later would store its file again.
  await localFiles.cancelDownloads();
  const prefixes = [getAccountPrefix(userId), getReplicasPrefix(userId)];
  await removeMatchingValues(storage, key => prefixes.some(prefix => key.startsWith(prefix)));
  await removeUnusedFiles(userStorage, storage);
  await localFiles.removePath(getThumbnailsDirectory(userId));
  await localFiles.removePath(getExportsDirectory(userId));
  await localFiles.removeTemporaryFiles();
}
