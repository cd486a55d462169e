import { onDocumentDeleted } from 'firebase-functions/v2/firestore';
import type { User } from '@footing/domain/users/types';
import { decodeSnapshot } from '../core/records';
import { purgeDeletedUser } from './purgeDeletedUser';

/** Completes a `deleteAccount` call that failed after its commit, which the deleted user cannot repeat. */
export const finishAccountDeletion = onDocumentDeleted(
  { document: 'users/{userId}', retry: true },
  async ({ data: snapshot }) => {
    const user = snapshot && decodeSnapshot<User>(snapshot);
    if (user) {
      await purgeDeletedUser(user);
    }
  },
);
