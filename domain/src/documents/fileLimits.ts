import { DomainError } from '../errors';
import { MAX_FILE_SIZE_BYTES } from '../limits';

export const MAX_FILE_SIZE_MEGABYTES = MAX_FILE_SIZE_BYTES / (1024 * 1024);

/** The most documents that one `setDocumentsProcessed` mutation changes. */
export const MAX_PROCESSED_BATCH_SIZE = 100;

export function requireAllowedSize(sizeBytes: number): void {
  if (sizeBytes <= 0) {
    throw new DomainError('file-empty', `sizeBytes=${sizeBytes} must be positive`);
  }
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new DomainError(
      'file-too-large',
      `sizeBytes=${sizeBytes} exceeds MAX_FILE_SIZE_BYTES=${MAX_FILE_SIZE_BYTES}`,
      { limit: MAX_FILE_SIZE_MEGABYTES },
    );
  }
}
