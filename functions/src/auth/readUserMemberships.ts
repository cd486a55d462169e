import type { Transaction } from 'firebase-admin/firestore';
import type { Membership } from '@footing/domain/companies/types';
import { getDatabase } from '../core/firebase';
import { readQuery } from '../core/records';

/** Includes the removed memberships. */
export function readUserMemberships(userId: string, transaction?: Transaction): Promise<Membership[]> {
  const query = getDatabase().collection('memberships').where('userId', '==', userId);
  return readQuery(query, transaction);
}
