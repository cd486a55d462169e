import { addCalendarDays, countDaysBetween, toCalendarDate } from '../dates';
import type { CalendarDate } from '../records/types';
import type { Transaction } from '../transactions/types';
import type { Document } from './types';
import { isSameVendor } from './vendorNames';

const MAX_TIP_RATIO = 0.3;
const MAX_POSTING_DELAY_DAYS = 7;
const MAX_UPLOAD_DELAY_DAYS = 90;

const SCORE_BY_REASON = { sameAmount: 300, amountWithTip: 100, sameVendor: 0 };
const VENDOR_SCORE = 150;

export type MatchReason = keyof typeof SCORE_BY_REASON;

export type MatchableDocument = Pick<Document, 'kind' | 'vendor' | 'amountCents' | 'billDate' | 'createdAt'>;

export interface Match<Matched> {
  record: Matched;
  reason: MatchReason;
  /** Only for ordering: higher is better. */
  score: number;
}

interface DateWindow {
  firstDate: CalendarDate;
  expectedDate: CalendarDate;
  lastDate: CalendarDate;
}

/** Returns the date on the document, or else the date of its upload. */
export function getDocumentDate({ billDate, createdAt }: MatchableDocument): CalendarDate {
  return billDate ?? toCalendarDate(createdAt);
}

function getDateWindow(document: MatchableDocument): DateWindow {
  const expectedDate = getDocumentDate(document);
  return {
    // A bank in another time zone can date a charge one day before the receipt.
    firstDate: addCalendarDays(expectedDate, document.billDate ? -1 : -MAX_UPLOAD_DELAY_DAYS),
    expectedDate,
    lastDate: addCalendarDays(expectedDate, MAX_POSTING_DELAY_DAYS),
  };
}

function findReason(
  { amountCents, vendor, billDate }: MatchableDocument,
  transaction: Transaction,
  hasSameVendor: boolean,
): MatchReason | null {
  const chargeCents = -transaction.amountCents;
  if (amountCents === null) {
    return hasSameVendor && chargeCents > 0 ? 'sameVendor' : null;
  }
  // A negative amount is a refund, or a charge typed with the ledger's sign.
  if (chargeCents === amountCents || chargeCents === Math.abs(amountCents)) {
    return 'sameAmount';
  }
  const isWithinTipRange = chargeCents > amountCents && chargeCents <= amountCents * (1 + MAX_TIP_RATIO);
  // Many unrelated charges fall in the tip range, so the vendor or the date must support the match.
  const isSupported = vendor === null ? billDate !== null : hasSameVendor;
  return isWithinTipRange && isSupported ? 'amountWithTip' : null;
}

function scoreMatch<Matched>(
  record: Matched,
  document: MatchableDocument,
  transaction: Transaction,
  { firstDate, expectedDate, lastDate }: DateWindow,
): Match<Matched> | null {
  if (transaction.date < firstDate || transaction.date > lastDate) {
    return null;
  }
  const hasSameVendor = document.vendor !== null && isSameVendor(document.vendor, transaction.payee);
  const reason = findReason(document, transaction, hasSameVendor);
  if (reason === null) {
    return null;
  }
  const dayCount = Math.abs(countDaysBetween(expectedDate, transaction.date));
  return { record, reason, score: SCORE_BY_REASON[reason] + (hasSameVendor ? VENDOR_SCORE : 0) - dayCount };
}

function isMatchable({ kind, vendor, amountCents }: MatchableDocument): boolean {
  return kind === 'receipt' && (vendor !== null || amountCents !== null);
}

function findBestMatch<Matched>(matches: (Match<Matched> | null)[]): Match<Matched> | null {
  return matches.reduce((best, match) => (match && (!best || match.score > best.score) ? match : best), null);
}

/** Considers the transactions that have no receipt. */
export function suggestTransaction(
  document: MatchableDocument,
  transactions: readonly Transaction[],
): Match<Transaction> | null {
  if (!isMatchable(document)) {
    return null;
  }
  const dateWindow = getDateWindow(document);
  return findBestMatch(
    transactions
      .filter(transaction => transaction.receiptIds.length === 0)
      .map(transaction => scoreMatch(transaction, document, transaction, dateWindow)),
  );
}

/** Considers the receipts that have no transaction. */
export function suggestDocument(
  transaction: Transaction,
  documents: readonly Document[],
): Match<Document> | null {
  return findBestMatch(
    documents
      .filter(document => document.transactionId === null && isMatchable(document))
      .map(document => scoreMatch(document, document, transaction, getDateWindow(document))),
  );
}
