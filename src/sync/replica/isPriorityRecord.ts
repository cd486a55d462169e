import {
  isTombstone,
  type CollectionName,
  type RecordsByCollection,
} from '@footing/domain/records/collections';
import type { CompanyRecord } from '@footing/domain/records/types';

type Predicate<Value> = (record: Value, userId: string) => boolean;

const PRIORITY_PREDICATES: { [Name in CollectionName]?: Predicate<RecordsByCollection[Name]> } = {
  transactions: ({ flagState }) => flagState === 'flagged' || flagState === 'answered',
  comments: ({ kind }) => kind === 'user',
  messages: ({ readBy }, userId) => !readBy.includes(userId),
  documents: ({ status }) => status !== 'processed',
};

/** Priority records are restored before the first paint. The rest, the history, is restored after it. */
export function isPriorityRecord(collection: CollectionName, record: CompanyRecord, userId: string): boolean {
  const predicate = PRIORITY_PREDICATES[collection] as Predicate<CompanyRecord> | undefined;
  return !predicate || (!isTombstone(record) && predicate(record, userId));
}
