import type { Comment } from '../comments/types';
import type { Category, Dimension, Membership } from '../companies/types';
import type { Document } from '../documents/types';
import type { Message } from '../messages/types';
import type { TodoRecurrence } from '../staff/types';
import type { Todo } from '../todos/types';
import type { Transaction } from '../transactions/types';
import type { CompanyRecord, EpochMs, Tombstone } from './types';

/** The record type of each company collection that phones replicate. */
export interface RecordsByCollection {
  memberships: Membership;
  todos: Todo;
  todoRecurrences: TodoRecurrence;
  comments: Comment;
  transactions: Transaction;
  categories: Category;
  dimensions: Dimension;
  documents: Document;
  messages: Message;
}

export type CollectionName = keyof RecordsByCollection;

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'memberships',
  'todos',
  'todoRecurrences',
  'comments',
  'transactions',
  'categories',
  'dimensions',
  'documents',
  'messages',
];

/** The complete new version of one record. */
export type RecordChange = {
  [Name in CollectionName]: { collection: Name; record: RecordsByCollection[Name] | Tombstone };
}[CollectionName];

export function isTombstone(record: object): record is Tombstone {
  return 'deletedAt' in record;
}

export function buildDeletion(collection: CollectionName, record: CompanyRecord, now: EpochMs): RecordChange {
  const { id, companyId, revision = 0 } = record;
  return { collection, record: { id, companyId, updatedAt: now, revision: revision + 1, deletedAt: now } };
}
