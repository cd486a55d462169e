import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { object } from 'yup';
import type { User } from '@footing/domain/users/types';
import { endMemberships, listCurrentCompanyIds } from '../admin/memberships';
import { requireRemainingAdmin } from '../admin/users';
import { readUserMemberships } from '../auth/readUserMemberships';
import { defineCallable } from '../core/defineCallable';
import { getDatabase } from '../core/firebase';
import { getReference, readDocument } from '../core/records';
import { updateRecord } from '../core/updateRecord';
import { getDeletionMarker } from './deletionMarker';
import { purgeDeletedUser } from './purgeDeletedUser';

/** Returns the deleted user, or null if an earlier call has deleted them. */
async function deleteUser(userId: string, transaction: Transaction): Promise<User | null> {
  const user = await readDocument<User>('users', userId, transaction);
  if (!user) {
    return null;
  }
  await requireRemainingAdmin(user, transaction);
  const memberships = await readUserMemberships(userId, transaction);

  await endMemberships(userId, listCurrentCompanyIds(memberships), transaction);
  for (const membership of memberships) {
    const name = membership.removedAt === null ? user.displayName : membership.displayName;
    // The name stays on what the person wrote, unless it is one more copy of their address.
    const displayName = name.toLowerCase().includes(user.email) ? '' : name;
    updateRecord(transaction, 'memberships', membership.id, { email: null, displayName });
  }
  transaction.delete(getReference('users', userId));
  transaction.set(getDeletionMarker(userId), { createdAt: FieldValue.serverTimestamp() });
  return user;
}

export const deleteAccount = defineCallable<'deleteAccount'>(
  { schema: object({}) },
  async (_request, userId) => {
    const user = await getDatabase().runTransaction(transaction => deleteUser(userId, transaction));
    if (user) {
      await purgeDeletedUser(user);
    }
    return null;
  },
);
