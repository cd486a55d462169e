import { parseFileKey } from '@footing/domain/documents/fileKeys';
import type { Document } from '@footing/domain/documents/types';
import { DomainError } from '@footing/domain/errors';
import { requireMembership } from '../core/authorization';
import { CompanyRecordReader } from '../core/records';

/** Every member of the document's company can read its file. Only the uploader can write it. */
export async function requireDocumentAccess(
  fileKey: string,
  userId: string,
  access: 'read' | 'write',
): Promise<Document> {
  const { companyId, documentId } = parseFileKey(fileKey);
  await requireMembership({ companyId, userId, access });
  const document = await new CompanyRecordReader(companyId).requireRecord('documents', documentId);
  if (access === 'write' && document.uploaderId !== userId) {
    throw new DomainError('not-the-uploader', `userId=${userId} did not upload documentId=${documentId}`);
  }
  return document;
}
