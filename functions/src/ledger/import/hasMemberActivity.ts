import type { Transaction } from '@footing/domain/transactions/types';

export const ACTIVITY_FIELDS = ['fieldVersions', 'flagVersion', 'receiptIds'] as const;

export type ActivityField = (typeof ACTIVITY_FIELDS)[number];

/** Whether a member has ever edited or flagged the transaction, or has attached a receipt. */
export function hasMemberActivity({
  fieldVersions,
  flagVersion,
  receiptIds,
}: Pick<Transaction, ActivityField>): boolean {
  return Object.keys(fieldVersions).length > 0 || flagVersion > 0 || receiptIds.length > 0;
}
