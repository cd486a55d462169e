import type { Document, DocumentDetails, DocumentKind } from './types';

/** What identifies the bytes of a document. */
export type DocumentFile = Pick<Document, 'fileName' | 'mimeType' | 'sizeBytes' | 'sha256'>;

export type DocumentLinks = Pick<Document, 'transactionId' | 'todoId'>;

export type EditableDocumentFields = DocumentDetails & { kind: DocumentKind };

export interface NewDocument {
  documentId: string;
  kind: DocumentKind;
  file: DocumentFile;
  details: DocumentDetails;
  links: DocumentLinks;
}

export interface DocumentMutations {
  /** Stores the record ahead of the bytes, so that a comment or message can refer to it. */
  createDocument: NewDocument;
  /** `commentTodoId` names the to-do whose comment holds the file. */
  uploadDocument: NewDocument & { commentTodoId: string | null };
  /** Removes what the server has of an upload that the user discarded. */
  discardUpload: { documentId: string };
  updateDocument: { documentId: string; fields: Partial<EditableDocumentFields> };
  /** An omitted link stays as it is, and null removes one. */
  linkDocument: { documentId: string; links: Partial<DocumentLinks> };
  deleteDocument: { documentId: string; fileName: string };
  setDocumentsProcessed: { documentIds: string[]; isProcessed: boolean };
}

/** A presigned URL for one part. `start` is inclusive and `end` is exclusive. */
export interface UploadTarget {
  url: string;
  start: number;
  end: number;
}

interface FileRequest {
  fileKey: string;
}

export interface DocumentCallables {
  /** Returns a target for each part that the object store does not have. */
  getUploadTargets: { request: FileRequest; response: { sizeBytes: number; targets: UploadTarget[] } };
  completeUpload: { request: FileRequest; response: null };
  getDownloadUrl: { request: FileRequest; response: { url: string } };
  /** Removes the bytes of an upload that is not complete. `deleteDocument` removes those of any other. */
  abortUpload: { request: FileRequest; response: null };
}

export type DocumentErrorCode =
  | 'file-type-not-allowed'
  | 'file-too-large'
  | 'file-empty'
  | 'file-unreadable'
  | 'file-count-exceeded'
  | 'file-corrupted'
  | 'file-not-uploaded'
  | 'local-file-missing'
  | 'upload-refused'
  | 'upload-incomplete'
  | 'picker-failed'
  | 'link-target-deleted'
  | 'not-the-uploader'
  | 'document-processed'
  | 'document-on-completed-todo';
