import type { Transaction } from 'firebase-admin/firestore';
import type { Membership } from '@footing/domain/companies/types';
import { getDatabase } from '../core/firebase';
import { decodeQuerySnapshot } from '../core/records';

/** Includes the removed memberships. */
export async function readUserMemberships(userId: string, transaction?: Transaction): Promise<Membership[]> {
  const query = getDatabase().collection('memberships').where('userId', '==', userId);
  return decodeQuerySnapshot(await (transaction ? transaction.get(query) : query.get()));
}
