import type { CompanyRecord, EpochMs } from '../records/types';

export interface Message extends CompanyRecord {
  authorUserId: string;
  body: string;
  attachmentIds: string[];
  /** Starts as `[authorUserId]`. */
  readBy: string[];
  createdAt: EpochMs;
}
