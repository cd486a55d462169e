import type { EpochMs } from '../records/types';
import type { EditableFields, FlagState, ImportCounts, ImportRow, LedgerFields } from './types';

export interface FlagTarget {
  transactionId: string;
  /** The `flagVersion` that the user saw. */
  flagVersion: number;
}

export type StaffFlagState = Exclude<FlagState, 'answered'>;

export interface TransactionMutations {
  editTransaction: {
    transactionId: string;
    /** Only the changed fields. */
    fields: Partial<EditableFields>;
    /** The time of the edit on the server's clock, as the phone estimates it. */
    editedAt: EpochMs;
  };
  /** `answer` is empty when an edit or a receipt is the reply. */
  answerFlag: FlagTarget & { answer: string };
  /** `question` is null unless `toState` is `flagged`. */
  transitionFlags: { targets: FlagTarget[]; toState: StaffFlagState; question: string | null };
  createTransaction: { externalId: string; fields: LedgerFields };
  correctTransaction: { transactionId: string; fields: Partial<LedgerFields> };
  deleteTransaction: { transactionId: string };
}

export interface TransactionCallables {
  importTransactions: { request: { companyId: string; transactions: ImportRow[] }; response: ImportCounts };
}

export type TransactionErrorCode =
  | 'flag-stale'
  | 'flags-skipped'
  | 'flag-transition-not-allowed'
  | 'flag-reply-required'
  | 'flag-answer-superseded'
  | 'transaction-edit-superseded'
  | 'transaction-not-manual'
  | 'transaction-exists';
