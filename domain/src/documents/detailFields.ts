import type { CalendarDate } from '../records/types';
import type { DocumentDetails, DocumentKind } from './types';

export type DetailField = keyof DocumentDetails;

/** The optional fields as the user types them. */
export interface DetailsInput {
  vendor: string;
  amountCents: string;
  billDate: CalendarDate | null;
  dueDate: CalendarDate | null;
  taxYear: string;
  note: string;
}

export const DOCUMENT_KINDS: readonly DocumentKind[] = ['bill', 'receipt', 'tax_document', 'other'];

export const DETAIL_FIELDS_BY_KIND: Record<DocumentKind, readonly DetailField[]> = {
  bill: ['vendor', 'amountCents', 'billDate', 'dueDate', 'note'],
  receipt: ['vendor', 'amountCents', 'billDate', 'note'],
  tax_document: ['taxYear', 'note'],
  other: ['note'],
};

export const EMPTY_DETAILS: DocumentDetails = {
  vendor: null,
  amountCents: null,
  billDate: null,
  dueDate: null,
  taxYear: null,
  note: null,
};

export const EMPTY_DETAILS_INPUT: DetailsInput = {
  vendor: '',
  amountCents: '',
  billDate: null,
  dueDate: null,
  taxYear: '',
  note: '',
};
