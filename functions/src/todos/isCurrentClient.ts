import type { Transaction } from 'firebase-admin/firestore';
import { findCurrentMembership } from '../core/authorization';

export async function isCurrentClient(
  companyId: string,
  userId: string,
  transaction: Transaction,
): Promise<boolean> {
  return (await findCurrentMembership(companyId, userId, transaction))?.role === 'client';
}
