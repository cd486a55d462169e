import type { CalendarDate, CompanyRecord, EpochMs } from '../records/types';

export type CompanyStatus = 'active' | 'inactive';

export interface Company {
  id: string;
  name: string;
  status: CompanyStatus;
  /** ISO 4217 code. */
  currency: string;
  /** IANA time zone name. */
  timeZone: string;
  lastRemindedAt: EpochMs | null;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

export type MembershipRole = 'client' | 'accountant';

export interface Membership extends CompanyRecord {
  userId: string;
  role: MembershipRole;
  /** A copy of `User.displayName`. */
  displayName: string;
  /** A copy of `User.email`; null after the account is deleted. */
  email: string | null;
  invitedAt: EpochMs;
  /** When the SMTP server last accepted the invitation mail; null if it never has. */
  invitationSentAt: EpochMs | null;
  acceptedAt: EpochMs | null;
  removedAt: EpochMs | null;
}

export interface Category extends CompanyRecord {
  name: string;
  code: string;
  archived: boolean;
}

export type DimensionType = 'class' | 'department' | 'location' | 'project';

export interface Dimension extends CompanyRecord {
  type: DimensionType;
  name: string;
  archived: boolean;
}

export interface LastMessage {
  authorUserId: string;
  authorName: string;
  /** The start of the body, or the first attachment's file name if the body is empty. */
  preview: string;
  createdAt: EpochMs;
}

/** One member's view of one company. It exists exactly as long as the membership is not removed. */
export interface CompanySummary extends CompanyRecord {
  userId: string;
  role: MembershipRole;
  companyName: string;
  companyStatus: CompanyStatus;
  currency: string;
  timeZone: string;
  /** To-dos in any status but `completed`. */
  openTodoCount: number;
  /** To-dos that wait on the client: `requested` and `in_progress`. */
  clientTodoCount: number;
  /** To-dos that wait on staff: `submitted` and `in_review`. */
  submittedTodoCount: number;
  /** Due dates of the to-dos that wait on the client, ascending. */
  openDueDates: CalendarDate[];
  flaggedCount: number;
  answeredCount: number;
  unprocessedDocumentCount: number;
  unreadMessageCount: number;
  unreadCommentCount: number;
  lastMessage: LastMessage | null;
  lastRemindedAt: EpochMs | null;
}
