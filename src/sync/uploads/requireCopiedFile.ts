import { DomainError } from '@footing/domain/errors';
import { DiskFullError } from '../../platform/DiskFullError';
import type { PickedFile } from '../../platform/files';

export function requireCopiedFile({ fileName, copyError }: PickedFile): void {
  if (copyError instanceof DiskFullError) {
    throw copyError;
  }
  if (copyError !== undefined) {
    throw new DomainError('file-unreadable', `Copying fileName=${fileName} failed: ${copyError}`);
  }
}
