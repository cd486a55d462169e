import { toFileError } from '../../platform/DiskFullError';
import type { PickedFile } from '../../platform/files';

export function requireCopiedFile({ fileName, copyError }: PickedFile): void {
  if (copyError !== undefined) {
    throw toFileError(copyError, 'file-unreadable', `Copying fileName=${fileName} failed: ${copyError}`);
  }
}
