import { formatDecimalAmount, parseAmountCents } from '../money';
import { normalizeSearchText } from '../searchText';
import type { Document, DocumentKind } from './types';

export type DocumentFilter = 'all' | 'unprocessed' | 'notLinked' | DocumentKind;

const searchTextByDocument = new WeakMap<Document, string>();

function getSearchText(document: Document): string {
  let searchText = searchTextByDocument.get(document);
  if (searchText === undefined) {
    const { fileName, vendor, note, taxYear, amountCents } = document;
    const amount = amountCents === null ? null : formatDecimalAmount(amountCents);
    searchText = normalizeSearchText([fileName, vendor, note, taxYear, amount].join(' '));
    searchTextByDocument.set(document, searchText);
  }
  return searchText;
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
  // `1,200` and `1.200` both mean 1200, because no amount has three decimals.
  const amount = parseAmountCents(word, { decimalSeparator: word.includes(',') ? '.' : ',' });
  return document =>
    getSearchText(document).includes(word) || (amount.isValid && amount.amountCents === document.amountCents);
}

/** Returns the documents whose name, vendor, note, tax year or amount contain every word of `query`. */
export function searchDocuments(documents: Document[], query: string): Document[] {
  const predicates = normalizeSearchText(query).split(' ').filter(Boolean).map(buildWordPredicate);
  return documents.filter(document => predicates.every(matchesWord => matchesWord(document)));
}
