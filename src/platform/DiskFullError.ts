import type { ErrorCode } from '@footing/domain/contracts';
import { DomainError } from '@footing/domain/errors';

/** A file operation failed because the phone has no free space. */
export class DiskFullError extends DomainError {
  constructor(message: string) {
    super('storage-full', message, { context: 'disk' });
  }
}

/** Converts the `error` of a file operation. A full disk keeps its own code and message. */
export function toFileError(error: unknown, code: ErrorCode, message: string): DomainError {
  return error instanceof DiskFullError ? error : new DomainError(code, message);
}
