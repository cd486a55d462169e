import { DAY_MS } from '@footing/domain/dates';
import type { PreviewRow } from '@footing/domain/ledger/types';
import type { LedgerFields } from '@footing/domain/transactions/types';
import { toKeywords } from '../reader/cells';
import { computeTotals } from '../reader/computeTotals';
import type { StoredRow } from './readStoredRows';

const CANDIDATE_COUNT = 10;
/** A payee, amount or account that differs weighs as much as a date that is this many days off. */
const FIELD_DISTANCE = 30;

/** Returns the stored rows within the file's accounts and dates that the file lacks. */
export function findMissingRows(rows: PreviewRow[], storedRows: Iterable<StoredRow>): StoredRow[] {
  const { minDate, maxDate } = computeTotals(rows);
  if (!minDate || !maxDate) {
    return [];
  }
  const accounts = new Set([...new Set(rows.map(row => row.account))].map(toKeywords));
  const matchedIds = new Set(rows.filter(row => row.outcome !== 'created').map(row => row.externalId));
  return [...storedRows].filter(
    ({ externalId, date, account }) =>
      !matchedIds.has(externalId) && date >= minDate && date <= maxDate && accounts.has(toKeywords(account)),
  );
}

/** Returns a function that finds the new rows most similar to a stored row, best first. */
export function createCandidateFinder(rows: PreviewRow[]): (storedRow: LedgerFields) => PreviewRow[] {
  const newRows = rows
    .filter(row => row.outcome === 'created')
    .map(row => ({ row, time: Date.parse(row.date) }));
  return storedRow => {
    const storedTime = Date.parse(storedRow.date);
    let candidates: { row: PreviewRow; distance: number }[] = [];
    for (const { row, time } of newRows) {
      const differenceCount =
        Number(row.amountCents !== storedRow.amountCents) +
        Number(row.payee !== storedRow.payee) +
        Number(row.account !== storedRow.account);
      const distance = differenceCount * FIELD_DISTANCE + Math.abs(time - storedTime) / DAY_MS;
      if (distance < (candidates[CANDIDATE_COUNT - 1]?.distance ?? Infinity)) {
        candidates = [...candidates, { row, distance }]
          .sort((first, second) => first.distance - second.distance)
          .slice(0, CANDIDATE_COUNT);
      }
    }
    return candidates.map(candidate => candidate.row);
  };
}
