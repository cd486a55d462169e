import type { DocumentLinks, NewDocument } from '@footing/domain/documents/contracts';
import { EMPTY_DETAILS } from '@footing/domain/documents/detailFields';
import type { DocumentDetails, DocumentKind } from '@footing/domain/documents/types';
import type { Mutation } from '@footing/domain/mutations';
import type { StagedFile } from './stageFiles';

export interface UploadOptions {
  kind: DocumentKind;
  details?: DocumentDetails;
  links?: Partial<DocumentLinks>;
  commentTodoId?: string;
}

export function buildUploadMutations(
  { id, fileName, mimeType, sizeBytes, sha256 }: StagedFile,
  { kind, details = EMPTY_DETAILS, links = {}, commentTodoId }: UploadOptions,
): Mutation[] {
  const newDocument: NewDocument = {
    documentId: id,
    kind,
    file: { fileName, mimeType, sizeBytes, sha256 },
    details,
    links: { transactionId: links.transactionId ?? null, todoId: links.todoId ?? null },
  };
  return [
    { type: 'createDocument', payload: newDocument },
    { type: 'uploadDocument', payload: { ...newDocument, commentTodoId: commentTodoId ?? null } },
  ];
}
