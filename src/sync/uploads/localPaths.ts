import { getUsualExtension } from '@footing/domain/documents/fileTypes';
import type { Document } from '@footing/domain/documents/types';
import { getUserDirectory } from '../storage/storageKeys';

export function getFilesDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/files`;
}

export function getThumbnailsDirectory(userId: string): string {
  return `${getUserDirectory(userId)}/thumbnails`;
}

/** A picked file and a downloaded one share this path, so a pending document opens like any other. */
export function getLocalFilePath(
  userId: string,
  { id, mimeType }: Pick<Document, 'id' | 'mimeType'>,
): string {
  return `${getFilesDirectory(userId)}/${id}.${getUsualExtension(mimeType)}`;
}

export function getLocalThumbnailPath(
  userId: string,
  { id, companyId }: Pick<Document, 'id' | 'companyId'>,
): string {
  return `${getThumbnailsDirectory(userId)}/${companyId}/${id}.jpg`;
}
