import type { DocumentFile } from '@footing/domain/documents/contracts';
import { requireAllowedSize } from '@footing/domain/documents/fileLimits';
import {
  detectMimeType,
  normalizeFileName,
  SIGNATURE_LENGTH_BYTES,
} from '@footing/domain/documents/fileTypes';
import { DomainError, getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import { MAX_FILES_PER_UPLOAD } from '@footing/domain/limits';
import { toFileError } from '../../platform/DiskFullError';
import type { LocalFiles, PickedFile } from '../../platform/files';
import { createId } from '../createId';
import { getLocalFilePath } from './localPaths';
import { requireCopiedFile } from './requireCopiedFile';
import { writeScanPdf } from './writeScanPdf';

/** A validated copy in app storage. Its id becomes the Document's. */
export interface StagedFile extends DocumentFile {
  id: string;
}

export interface FileRefusal {
  /** Null when the error concerns the whole pick. */
  file: Pick<PickedFile, 'fileName' | 'sizeBytes'> | null;
  error: ErrorDetails;
}

export interface StagingResult {
  files: StagedFile[];
  refusals: FileRefusal[];
}

export interface UserFiles {
  localFiles: LocalFiles;
  userId: string;
}

export const FILE_COUNT_ERROR: ErrorDetails = {
  code: 'file-count-exceeded',
  params: { limit: MAX_FILES_PER_UPLOAD },
};

function throwWriteError(error: unknown): never {
  throw error instanceof DomainError
    ? error
    : new DomainError('storage-full', `Writing to app storage failed: ${error}`);
}

async function measureFile(
  { localFiles, userId }: UserFiles,
  file: Pick<StagedFile, 'id' | 'fileName' | 'mimeType'>,
): Promise<StagedFile> {
  const uri = localFiles.getUri(getLocalFilePath(userId, file));
  const sizeBytes = await localFiles.getSizeBytes(uri);
  requireAllowedSize(sizeBytes);
  return { ...file, sizeBytes, sha256: await localFiles.computeSha256(uri) };
}

async function stageFile(userFiles: UserFiles, pickedFile: PickedFile): Promise<StagedFile> {
  const { localFiles, userId } = userFiles;
  const { uri, fileName, sizeBytes } = pickedFile;
  requireCopiedFile(pickedFile);
  // The picker leaves an oversized file with its provider, where `uri` cannot be read.
  requireAllowedSize(sizeBytes);
  const leadingBytes = await localFiles
    .readBytes(uri, { start: 0, end: SIGNATURE_LENGTH_BYTES })
    .catch(error => {
      throw toFileError(error, 'file-unreadable', `Reading fileName=${fileName} failed: ${error}`);
    });
  const mimeType = detectMimeType(leadingBytes, fileName);
  if (mimeType === null) {
    throw new DomainError('file-type-not-allowed', `fileName=${fileName} has no allowed file signature`);
  }
  const file = { id: createId(), fileName: normalizeFileName(fileName, mimeType), mimeType };
  await localFiles.copyFile(uri, getLocalFilePath(userId, file)).catch(throwWriteError);
  return measureFile(userFiles, file);
}

/** Copies the first `maxCount` acceptable files into app storage, and gives the reason for each other one. */
export async function stageFiles(
  userFiles: UserFiles,
  pickedFiles: PickedFile[],
  maxCount: number,
): Promise<StagingResult> {
  const result: StagingResult = { files: [], refusals: [] };
  for (const file of pickedFiles) {
    if (result.files.length >= maxCount) {
      result.refusals.push({ file, error: FILE_COUNT_ERROR });
      continue;
    }
    try {
      result.files.push(await stageFile(userFiles, file));
    } catch (error) {
      result.refusals.push({ file, error: getErrorDetails(error) });
    }
  }
  return result;
}

/** Stages one PDF with a page for each of the JPEG files in `pages`. */
export async function stageScanPdf(
  userFiles: UserFiles,
  pages: StagedFile[],
  fileName: string,
): Promise<StagedFile> {
  const { localFiles, userId } = userFiles;
  const mimeType = 'application/pdf';
  const file = { id: createId(), fileName: normalizeFileName(fileName, mimeType), mimeType };
  const pageUris = pages.map(page => localFiles.getUri(getLocalFilePath(userId, page)));
  await writeScanPdf(localFiles, pageUris, getLocalFilePath(userId, file)).catch(throwWriteError);
  return measureFile(userFiles, file);
}
