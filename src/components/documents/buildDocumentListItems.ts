import { toCalendarDate } from '@footing/domain/dates';
import { isStored } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';

export const SENDING_SECTION_KEY = 'sending';

/** A label's key is `SENDING_SECTION_KEY` or a month as `YYYY-MM`. */
export type DocumentListItem =
  | { type: 'label'; key: string }
  | { type: 'document'; key: string; document: Document; isFirst: boolean; isLast: boolean };

/** Lists the documents that have not arrived first, then the others by month, keeping their order. */
export function buildDocumentListItems(documents: Document[]): DocumentListItem[] {
  const documentsBySection = new Map<string, Document[]>([[SENDING_SECTION_KEY, []]]);
  for (const document of documents) {
    const sectionKey = isStored(document)
      ? toCalendarDate(document.createdAt).slice(0, 7)
      : SENDING_SECTION_KEY;
    const sectionDocuments = documentsBySection.get(sectionKey) ?? [];
    sectionDocuments.push(document);
    documentsBySection.set(sectionKey, sectionDocuments);
  }
  return [...documentsBySection]
    .filter(([, sectionDocuments]) => sectionDocuments.length > 0)
    .flatMap(([sectionKey, sectionDocuments]): DocumentListItem[] => [
      { type: 'label', key: sectionKey },
      ...sectionDocuments.map((document, index) => ({
        type: 'document' as const,
        key: document.id,
        document,
        isFirst: index === 0,
        isLast: index === sectionDocuments.length - 1,
      })),
    ]);
}
