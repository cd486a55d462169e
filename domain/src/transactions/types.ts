import type { CalendarDate, CompanyRecord, EpochMs } from '../records/types';

export type FlagState = 'none' | 'flagged' | 'answered' | 'resolved';

export type EditableField = 'description' | 'categoryId' | 'dimensionId';

export interface FieldVersion {
  editedAt: EpochMs;
  userId: string;
}

export interface Transaction extends CompanyRecord {
  externalId: string;
  source: 'import' | 'manual';
  date: CalendarDate;
  payee: string;
  /** Negative for an outflow. */
  amountCents: number;
  currency: string;
  account: string;
  description: string;
  categoryId: string | null;
  dimensionId: string | null;
  fieldVersions: Partial<Record<EditableField, FieldVersion>>;
  flagState: FlagState;
  /** Starts at 0 and lets the server recognize a stale answer or transition. */
  flagVersion: number;
  flagQuestion: string | null;
  flaggedBy: string | null;
  flaggedAt: EpochMs | null;
  flagAnswer: string | null;
  answeredBy: string | null;
  answeredAt: EpochMs | null;
  receiptIds: string[];
  updatedBy: string;
}

export type TransactionEvent =
  | { type: 'flagChanged'; flagState: FlagState; text: string | null }
  | { type: 'fieldEdited'; field: EditableField; oldValue: string | null; newValue: string | null };
