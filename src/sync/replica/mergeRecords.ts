import { isTombstone, type CollectionName } from '@footing/domain/records/collections';
import type { CompanyRecord, Tombstone } from '@footing/domain/records/types';
import { getRecordComparator, type Comparator } from './recordOrder';
import { shouldReplaceRecord } from './shouldReplaceRecord';

export interface RecordSet {
  /** Sorted, without tombstones. */
  records: CompanyRecord[];
  /** Kept so that an older version cannot restore a deleted record. */
  tombstonesById: Record<string, Tombstone>;
}

function findInsertionIndex<Value>(
  sortedValues: Value[],
  value: Value,
  compareValues: Comparator<Value>,
): number {
  let lowIndex = 0;
  let highIndex = sortedValues.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareValues(value, sortedValues[middleIndex] as Value) < 0) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex;
}

/** A binary search finds each position, because `newValues` is usually one record and `oldValues` thousands. */
function mergeSortedLists<Value>(
  oldValues: Value[],
  newValues: Value[],
  compareValues: Comparator<Value>,
): Value[] {
  const mergedValues: Value[] = [];
  let oldIndex = 0;
  for (const newValue of newValues) {
    const insertionIndex = findInsertionIndex(oldValues, newValue, compareValues);
    for (; oldIndex < insertionIndex; oldIndex++) {
      mergedValues.push(oldValues[oldIndex] as Value);
    }
    mergedValues.push(newValue);
  }
  return mergedValues.concat(oldValues.slice(oldIndex));
}

/** Puts `newVersions` (distinct ids) into the sorted `records` in linear time. A tombstone removes its record. */
export function replaceRecords(
  collection: CollectionName,
  records: CompanyRecord[],
  newVersions: CompanyRecord[],
): CompanyRecord[] {
  if (newVersions.length === 0) {
    return records;
  }
  const compareRecords = getRecordComparator(collection);
  const replacedIds = new Set(newVersions.map(record => record.id));
  return mergeSortedLists(
    records.filter(record => !replacedIds.has(record.id)),
    newVersions.filter(record => !isTombstone(record)).sort(compareRecords),
    compareRecords,
  );
}

/** Applies the `incomingRecords` that are newer than the stored ones. Returns `stored` itself if none is. */
export function mergeRecords(
  collection: CollectionName,
  stored: RecordSet,
  incomingRecords: CompanyRecord[],
  isFromListener = false,
): RecordSet {
  if (incomingRecords.length === 0) {
    return stored;
  }
  const newVersionsById = new Map<string, CompanyRecord>();
  for (const record of incomingRecords) {
    const knownVersion = newVersionsById.get(record.id) ?? stored.tombstonesById[record.id];
    if (!knownVersion || shouldReplaceRecord(knownVersion, record, isFromListener)) {
      newVersionsById.set(record.id, record);
    }
  }
  // A backfill page can arrive after the listener has delivered a newer version of the record.
  for (const storedRecord of stored.records) {
    const newVersion = newVersionsById.get(storedRecord.id);
    if (newVersion && !shouldReplaceRecord(storedRecord, newVersion, isFromListener)) {
      newVersionsById.delete(storedRecord.id);
    }
  }
  if (newVersionsById.size === 0) {
    return stored;
  }

  const newVersions = [...newVersionsById.values()];
  const tombstoneEntries = newVersions.filter(isTombstone).map(tombstone => [tombstone.id, tombstone]);
  return {
    records: replaceRecords(collection, stored.records, newVersions),
    tombstonesById:
      tombstoneEntries.length > 0
        ? { ...stored.tombstonesById, ...Object.fromEntries(tombstoneEntries) }
        : stored.tombstonesById,
  };
}
