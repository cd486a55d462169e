import { getFileKey, getThumbnailKey } from '@footing/domain/documents/fileKeys';
import type { Document } from '@footing/domain/documents/types';
import { getObjectStore } from '../objectStore/getObjectStore';
import { closeUploadSession } from './uploadSessions';

/** Removes the document's parts, file and thumbnail from the object store. */
export async function removeStoredFiles(document: Pick<Document, 'id' | 'companyId'>): Promise<void> {
  const objectStore = getObjectStore();
  await closeUploadSession(document.id);
  await Promise.all([
    objectStore.deleteObject(getFileKey(document)),
    objectStore.deleteObject(getThumbnailKey(document)),
  ]);
}
