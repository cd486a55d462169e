import { DomainError } from '../errors';

/** The patterns of both ids exclude path separators, so a key cannot lead into another company's files. */
const FILE_KEY_PATTERN = /^companies\/([\w-]{1,128})\/(documents|thumbnails)\/([\w-]{1,128})$/;

interface DocumentKey {
  companyId: string;
  id: string;
}

export interface ParsedFileKey {
  companyId: string;
  documentId: string;
  isThumbnail: boolean;
}

export function getFileKey({ companyId, id }: DocumentKey): string {
  return `companies/${companyId}/documents/${id}`;
}

export function getThumbnailKey({ companyId, id }: DocumentKey): string {
  return `companies/${companyId}/thumbnails/${id}`;
}

export function parseFileKey(fileKey: string): ParsedFileKey {
  const [, companyId, directory, documentId] = FILE_KEY_PATTERN.exec(fileKey) ?? [];
  if (!companyId || !documentId) {
    throw new DomainError('invalid-request', `fileKey does not match ${FILE_KEY_PATTERN}`, {
      field: 'fileKey',
    });
  }
  return { companyId, documentId, isThumbnail: directory === 'thumbnails' };
}
