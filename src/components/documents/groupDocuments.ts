import { toCalendarDate } from '@footing/domain/dates';
import { isStored } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';
import type { ListSection } from '../common/sectionItems';

export const SENDING_SECTION_KEY = 'sending';

/** The documents that have not arrived come first. The label of every other section is a month as `YYYY-MM`. */
export function groupDocuments(documents: Document[]): ListSection<Document>[] {
  const rowsByLabel = new Map<string, Document[]>([[SENDING_SECTION_KEY, []]]);
  for (const document of documents) {
    const label = isStored(document) ? toCalendarDate(document.createdAt).slice(0, 7) : SENDING_SECTION_KEY;
    const rows = rowsByLabel.get(label) ?? [];
    rows.push(document);
    rowsByLabel.set(label, rows);
  }
  return [...rowsByLabel].map(([label, rows]) => ({ label, rows }));
}
