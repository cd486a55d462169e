import type { Transaction } from 'firebase-admin/firestore';
import { getMembershipId } from '@footing/domain/companies/membership';
import type { Membership } from '@footing/domain/companies/types';
import { readDocument } from '../core/records';

export async function isCurrentClient(
  companyId: string,
  userId: string,
  transaction: Transaction,
): Promise<boolean> {
  const membershipId = getMembershipId(companyId, userId);
  const membership = await readDocument<Membership>('memberships', membershipId, transaction);
  return membership?.role === 'client' && membership.removedAt === null;
}
