import type { CollectionName, RecordsByCollection } from '@footing/domain/records/collections';
import { UNCONFIRMED_UPDATED_AT, type CompanyRecord, type EpochMs } from '@footing/domain/records/types';
import { normalizeSearchText } from '@footing/domain/searchText';

export type Comparator<Value> = (left: Value, right: Value) => number;

/** Compares by code unit, which is right for ids and calendar dates and far cheaper than a collator. */
export function compareStrings(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

function compareCreationTimes(left: { createdAt: EpochMs }, right: { createdAt: EpochMs }): number {
  return left.createdAt - right.createdAt;
}

type ThreadRecord = RecordsByCollection['comments' | 'messages'];

/** Unconfirmed records come last whatever the phone's clock says, as they will once the server dates them. */
function compareThreadPositions(left: ThreadRecord, right: ThreadRecord): number {
  const isLeftUnconfirmed = left.updatedAt === UNCONFIRMED_UPDATED_AT;
  const isRightUnconfirmed = right.updatedAt === UNCONFIRMED_UPDATED_AT;
  return Number(isLeftUnconfirmed) - Number(isRightUnconfirmed) || compareCreationTimes(left, right);
}

/** Ignores case and accents. `localeCompare` would load a collator before Home's first paint. */
function compareNames(left: { name: string }, right: { name: string }): number {
  return compareStrings(normalizeSearchText(left.name), normalizeSearchText(right.name));
}

const COMPARATORS: { [Name in CollectionName]: Comparator<RecordsByCollection[Name]> } = {
  memberships: (left, right) => left.invitedAt - right.invitedAt,
  todos: compareCreationTimes,
  todoRecurrences: compareCreationTimes,
  comments: compareThreadPositions,
  messages: compareThreadPositions,
  documents: (left, right) => compareCreationTimes(right, left),
  transactions: (left, right) => compareStrings(right.date, left.date),
  categories: compareNames,
  dimensions: compareNames,
};

/** Returns the total order in which the replica keeps `collection`. */
export function getRecordComparator(collection: CollectionName): Comparator<CompanyRecord> {
  const compareRecords = COMPARATORS[collection] as Comparator<CompanyRecord>;
  return (left, right) => compareRecords(left, right) || compareStrings(left.id, right.id);
}
