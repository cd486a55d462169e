import { getFileKey, getThumbnailKey } from '@footing/domain/documents/fileKeys';
import { isImageMimeType } from '@footing/domain/documents/fileTypes';
import type { Document } from '@footing/domain/documents/types';
import { DomainError } from '@footing/domain/errors';
import { toFileError } from '../../platform/DiskFullError';
import type { FileStore } from '../../platform/files';
import { getLocalFilePath, getLocalThumbnailPath } from './localPaths';
import type { UserFiles } from './stageFiles';

type DownloadContext = UserFiles & { fileStore: FileStore };
type DocumentKey = Pick<Document, 'id' | 'companyId' | 'mimeType'>;

/** Two views can ask for the same file, and LocalFiles allows one download for a path at a time. */
const downloadsByUri = new Map<string, Promise<void>>();

async function downloadIfMissing(
  { localFiles, fileStore }: DownloadContext,
  key: string,
  path: string,
): Promise<void> {
  if (await localFiles.hasFile(path)) {
    return;
  }
  const url = await fileStore.getUrl(key);
  const { status } = await localFiles.downloadFile(url, path).catch(error => {
    throw toFileError(error, 'server-unavailable', `Download of key=${key} did not finish`);
  });
  if (status !== 200) {
    throw new DomainError('server-unavailable', `Download of key=${key} returned status=${status}`);
  }
}

async function loadCopy(context: DownloadContext, key: string, path: string): Promise<string> {
  const uri = context.localFiles.getUri(path);
  const download =
    downloadsByUri.get(uri) ??
    downloadIfMissing(context, key, path).finally(() => downloadsByUri.delete(uri));
  downloadsByUri.set(uri, download);
  await download;
  return uri;
}

/** Resolves the URI of the document's file on this phone, downloading it if needed. */
export function loadDocumentFile(context: DownloadContext, document: DocumentKey): Promise<string> {
  return loadCopy(context, getFileKey(document), getLocalFilePath(context.userId, document));
}

export function loadThumbnail(context: DownloadContext, document: DocumentKey): Promise<string> {
  return loadCopy(context, getThumbnailKey(document), getLocalThumbnailPath(context.userId, document));
}

/** Resolves the saved thumbnail, or else the image itself, or null if this phone has neither. */
export async function findSavedImage(
  { localFiles, userId }: UserFiles,
  document: DocumentKey,
): Promise<string | null> {
  const imagePaths = isImageMimeType(document.mimeType) ? [getLocalFilePath(userId, document)] : [];
  for (const path of [getLocalThumbnailPath(userId, document), ...imagePaths]) {
    if (await localFiles.hasFile(path)) {
      return localFiles.getUri(path);
    }
  }
  return null;
}
