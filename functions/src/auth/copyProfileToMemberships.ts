import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import type { User } from '@footing/domain/users/types';
import { getDatabase } from '../core/firebase';
import { readDocument } from '../core/records';
import { updateRecord } from '../core/updateRecord';
import { readUserMemberships } from './readUserMemberships';

const COPIED_FIELDS = ['displayName', 'email'] as const;

/** Keeps the memberships' copies current, since members cannot read each other's `users` documents. */
export const copyProfileToMemberships = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async ({ data: change, params: { userId } }) => {
    if (COPIED_FIELDS.every(field => change?.before.get(field) === change?.after.get(field))) {
      return;
    }
    await getDatabase().runTransaction(async transaction => {
      // Events arrive out of order, so the stored user is copied and not the event's version.
      const user = await readDocument<User>('users', userId, transaction);
      if (!user) {
        return;
      }
      for (const membership of await readUserMemberships(userId, transaction)) {
        // A removed member must not change what their former company sees.
        if (membership.removedAt === null && COPIED_FIELDS.some(field => membership[field] !== user[field])) {
          updateRecord(transaction, 'memberships', membership.id, {
            displayName: user.displayName,
            email: user.email,
          });
        }
      }
    });
  },
);
