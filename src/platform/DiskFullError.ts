import { DomainError } from '@footing/domain/errors';

/** A file operation failed because the phone has no free space. */
export class DiskFullError extends DomainError {
  constructor(message: string) {
    super('storage-full', message, { context: 'disk' });
  }
}
