import { buildAmountPredicate, formatAmountKey } from '../amountSearch';
import { normalizeSearchText } from '../searchText';
import type { Document, DocumentKind } from './types';

export type DocumentFilter = 'all' | 'unprocessed' | 'notLinked' | DocumentKind;

interface SearchKeys {
  text: string;
  amount: string;
}

const searchKeysByDocument = new WeakMap<Document, SearchKeys>();

function getSearchKeys(document: Document): SearchKeys {
  let searchKeys = searchKeysByDocument.get(document);
  if (!searchKeys) {
    const { fileName, vendor, note, taxYear, amountCents } = document;
    searchKeys = {
      text: normalizeSearchText([fileName, vendor, note, taxYear].join(' ')),
      amount: amountCents === null ? '' : formatAmountKey(amountCents),
    };
    searchKeysByDocument.set(document, searchKeys);
  }
  return searchKeys;
}

export function isLinked({ transactionId, todoId }: Document): boolean {
  return transactionId !== null || todoId !== null;
}

export function matchesFilter(document: Document, filter: DocumentFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'unprocessed':
      return document.status === 'uploaded';
    case 'notLinked':
      return !isLinked(document);
    default:
      return document.kind === filter;
  }
}

function buildWordPredicate(word: string): (document: Document) => boolean {
  const matchesAmount = buildAmountPredicate(word);
  return document => {
    const { text, amount } = getSearchKeys(document);
    return text.includes(word) || matchesAmount(amount);
  };
}

/** Returns the documents whose name, vendor, note, tax year or amount match every word of `query`. */
export function searchDocuments(documents: Document[], query: string): Document[] {
  const predicates = normalizeSearchText(query).split(' ').filter(Boolean).map(buildWordPredicate);
  return documents.filter(document => predicates.every(matchesWord => matchesWord(document)));
}
