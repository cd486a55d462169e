import type { CalendarDate, CompanyRecord, EpochMs } from '../records/types';

export type FlagState = 'none' | 'flagged' | 'answered' | 'resolved';

/** The fields that come from the ledger. A re-import updates them; clients cannot edit them. */
export interface LedgerFields {
  date: CalendarDate;
  payee: string;
  /** Negative for an outflow. */
  amountCents: number;
  currency: string;
  account: string;
}

/** The fields that every member can edit. A re-import never changes them. */
export interface EditableFields {
  description: string;
  categoryId: string | null;
  dimensionId: string | null;
}

export type LedgerField = keyof LedgerFields;
export type EditableField = keyof EditableFields;

export interface FieldVersion {
  editedAt: EpochMs;
  userId: string;
}

export interface Transaction extends CompanyRecord, LedgerFields, EditableFields {
  externalId: string;
  source: 'import' | 'manual';
  /** The file import that created the record. */
  importId: string | null;
  /** Has an entry for each field that a member has edited. */
  fieldVersions: Partial<Record<EditableField, FieldVersion>>;
  flagState: FlagState;
  /** Starts at 0 and increases with each transition, so that the server recognizes a stale one. */
  flagVersion: number;
  flagQuestion: string | null;
  flaggedBy: string | null;
  flaggedAt: EpochMs | null;
  flagAnswer: string | null;
  answeredBy: string | null;
  answeredAt: EpochMs | null;
  /** Whether a client has sent an edit since the current question was asked, even one that lost a conflict. */
  hasClientEdit: boolean;
  receiptIds: string[];
  updatedBy: string;
}

/** One ledger line. Its editable fields fill a new record only. */
export interface ImportRow extends LedgerFields, Partial<EditableFields> {
  externalId: string;
}

export interface ImportCounts {
  createdCount: number;
  updatedCount: number;
  unchangedCount: number;
}

/** Values are text: a category or dimension is its name at that time, and an amount is a plain decimal. */
export type TransactionEvent =
  | { type: 'flagChanged'; flagState: FlagState; text: string | null }
  | { type: 'answerSuperseded'; text: string | null }
  | {
      type: 'fieldEdited';
      field: EditableField | LedgerField;
      oldValue: string | null;
      newValue: string | null;
    }
  | { type: 'editSuperseded'; field: EditableField; newValue: string | null };
