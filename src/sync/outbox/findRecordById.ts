import type { CompanyRecord } from '@footing/domain/records/types';

/** Indexing a list costs about as much as this many scans of it. */
export const MAX_SCAN_COUNT = 30;

interface LookupCache {
  recordsById: Map<string, CompanyRecord | undefined>;
  isComplete: boolean;
}

const cachesByRecordList = new WeakMap<CompanyRecord[], LookupCache>();

function getLookupCache(records: CompanyRecord[]): LookupCache {
  let cache = cachesByRecordList.get(records);
  if (!cache) {
    cache = { recordsById: new Map(), isComplete: false };
    cachesByRecordList.set(records, cache);
  }
  return cache;
}

/** Each change replaces `records`, and a screen looks up few ids, so the list is indexed only after many. */
export function findRecordById(records: CompanyRecord[], id: string): CompanyRecord | undefined {
  const cache = getLookupCache(records);
  const { recordsById } = cache;
  if (!cache.isComplete && !recordsById.has(id)) {
    if (recordsById.size < MAX_SCAN_COUNT) {
      recordsById.set(
        id,
        records.find(record => record.id === id),
      );
    } else {
      records.forEach(record => recordsById.set(record.id, record));
      cache.isComplete = true;
    }
  }
  return recordsById.get(id);
}
