import type { UploadTarget } from '@footing/domain/documents/contracts';
import { DomainError, getErrorDetails } from '@footing/domain/errors';
import type { AppDependencies } from '../platform/AppDependencies';
import { toFileError } from '../platform/DiskFullError';
import type { FileStore, LocalFiles, RangeUpload, UploadProgressListener } from '../platform/files';
import { callFunction } from './callFunction';

// Completion hashes the whole file and decodes it for the thumbnail.
const COMPLETION_TIMEOUT_MS = 120_000;

type FileStoreDependencies = Pick<AppDependencies, 'getFirebase' | 'connectivity' | 'localFiles'>;

interface UploadSource {
  localUri: string;
  onProgress: UploadProgressListener;
}

function countBytes(targets: UploadTarget[]): number {
  return targets.reduce((byteCount, { start, end }) => byteCount + end - start, 0);
}

async function sendPart(localFiles: LocalFiles, part: RangeUpload): Promise<void> {
  const description = `Part upload at start=${part.range.start}`;
  // The transport's error is dropped because its message can hold the signed URL.
  const { status } = await localFiles.uploadRange(part).catch(error => {
    throw toFileError(error, 'server-unavailable', `${description} did not reach the object store`);
  });
  if (status < 200 || status >= 300) {
    const isRefusal = status >= 400 && status < 500 && status !== 408 && status !== 429;
    throw new DomainError(
      isRefusal ? 'upload-refused' : 'server-unavailable',
      `${description} returned status=${status}`,
    );
  }
}

/** The production FileStore. The server knows which parts it has, so no transfer state is persisted here. */
export function createFileStore({ localFiles, ...backend }: FileStoreDependencies): FileStore {
  const unfinishedUploads = new Map<string, UploadSource>();

  async function sendMissingParts(fileKey: string, { localUri, onProgress }: UploadSource): Promise<void> {
    const { sizeBytes, targets } = await callFunction(backend, 'getUploadTargets', { fileKey });
    for (const [index, { url, start, end }] of targets.entries()) {
      const storedBytes = sizeBytes - countBytes(targets.slice(index));
      onProgress(storedBytes, sizeBytes);
      await sendPart(localFiles, {
        uri: localUri,
        range: { start, end },
        url,
        onProgress: sentBytes => onProgress(storedBytes + sentBytes, sizeBytes),
      });
    }
    onProgress(sizeBytes, sizeBytes);
    await callFunction(backend, 'completeUpload', { fileKey }, { timeoutMs: COMPLETION_TIMEOUT_MS });
  }

  async function resumeUpload(fileKey: string): Promise<void> {
    const source = unfinishedUploads.get(fileKey);
    if (!source) {
      throw new DomainError('local-file-missing', `key=${fileKey} has no unfinished upload`);
    }
    try {
      await sendMissingParts(fileKey, source);
    } catch (error) {
      const { code } = getErrorDetails(error);
      if (code !== 'upload-refused' && code !== 'upload-incomplete') {
        throw error;
      }
      // Targets expire and parts are cleared while the app is suspended, so only a second refusal counts.
      await sendMissingParts(fileKey, source);
    }
    unfinishedUploads.delete(fileKey);
  }

  return {
    upload(localUri, fileKey, onProgress) {
      unfinishedUploads.set(fileKey, { localUri, onProgress });
      return resumeUpload(fileKey);
    },
    resume: resumeUpload,
    async getUrl(fileKey) {
      return (await callFunction(backend, 'getDownloadUrl', { fileKey })).url;
    },
    async remove(fileKey) {
      unfinishedUploads.delete(fileKey);
      await callFunction(backend, 'abortUpload', { fileKey });
    },
  };
}
