import type { CompanyRecord, EpochMs } from '../records/types';
import type { TodoEvent } from '../todos/types';
import type { TransactionEvent } from '../transactions/types';

/** Belongs to either a to-do or a transaction. Users comment on to-dos only. */
export interface Comment extends CompanyRecord {
  kind: 'user' | 'system';
  todoId: string | null;
  transactionId: string | null;
  /** For a system comment, the user whose action it records. */
  authorUserId: string;
  body: string;
  /** What a system comment records; null for a user comment. */
  event: TodoEvent | TransactionEvent | null;
  attachmentIds: string[];
  /** Starts as `[authorUserId]`. */
  readBy: string[];
  createdAt: EpochMs;
}
