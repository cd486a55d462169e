import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { CompanySummary } from '@footing/domain/companies/types';
import { queryCompanyRecords } from '../core/records';

export type FlagCounts = Pick<CompanySummary, 'flaggedCount' | 'answeredCount'>;

export interface FlagRecount {
  readTime: Timestamp;
  flagCounts: FlagCounts;
}

/** `transaction` is read-only, so both counts have one read time. */
export async function recountFlags(companyId: string, transaction: Transaction): Promise<FlagRecount> {
  const transactions = queryCompanyRecords('transactions', companyId);
  const [flagged, answered] = await Promise.all([
    transaction.get(transactions.where('flagState', '==', 'flagged').count()),
    transaction.get(transactions.where('flagState', '==', 'answered').count()),
  ]);
  return {
    readTime: flagged.readTime,
    flagCounts: { flaggedCount: flagged.data().count, answeredCount: answered.data().count },
  };
}
