import { DomainError } from '../errors';
import type { Document } from './types';

/** True once the server has verified the bytes. */
export function isStored({ status }: Pick<Document, 'status'>): boolean {
  return status === 'uploaded' || status === 'processed';
}

export function requireUploader(document: Document, userId: string): void {
  if (document.uploaderId !== userId) {
    throw new DomainError('not-the-uploader', `userId=${userId} did not upload documentId=${document.id}`);
  }
}
