import type { CalendarDate, CompanyRecord, EpochMs } from '../records/types';

export type DocumentKind = 'bill' | 'receipt' | 'tax_document' | 'other';

export type DocumentStatus = 'pending' | 'uploading' | 'uploaded' | 'failed' | 'processed';

/** The optional fields, which the uploader can edit until the document is processed. */
export interface DocumentDetails {
  vendor: string | null;
  amountCents: number | null;
  billDate: CalendarDate | null;
  dueDate: CalendarDate | null;
  taxYear: number | null;
  note: string | null;
}

export interface Document extends CompanyRecord, DocumentDetails {
  uploaderId: string;
  kind: DocumentKind;
  /** `companies/${companyId}/documents/${id}` */
  fileKey: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
  /** Lower-case hex digest of the file. */
  sha256: string;
  status: DocumentStatus;
  hasThumbnail: boolean;
  transactionId: string | null;
  todoId: string | null;
  uploadedAt: EpochMs | null;
  createdAt: EpochMs;
}
