import { verifyCodeSchema } from '@footing/domain/auth/schemas';
import type { User } from '@footing/domain/users/types';
import { definePublicCallable } from '../core/defineCallable';
import { encodeFields } from '../core/encodeRecord';
import { getAdminAuth, getDatabase } from '../core/firebase';
import { getReference, readDocument } from '../core/records';
import { updateRecord } from '../core/updateRecord';
import { hashSignInCode } from './hashSignInCode';
import { readUserMemberships } from './readUserMemberships';
import { requireInvitedUser } from './requireInvitedUser';
import { attemptCode } from './signInState';
import { updateSignInState } from './updateSignInState';

/** One transaction, so that a concurrent invitation is either accepted here or sees `firstSignedInAt`. */
function acceptInvitations(userId: string): Promise<void> {
  return getDatabase().runTransaction(async transaction => {
    const user = await readDocument<User>('users', userId, transaction);
    const memberships = await readUserMemberships(userId, transaction);
    const now = Date.now();
    if (user?.firstSignedInAt === null) {
      transaction.update(getReference('users', userId), encodeFields({ firstSignedInAt: now }));
    }
    for (const { id, acceptedAt, removedAt } of memberships) {
      if (acceptedAt === null && removedAt === null) {
        updateRecord(transaction, 'memberships', id, { acceptedAt: now });
      }
    }
  });
}

export const verifyCode = definePublicCallable<'verifyCode'>(
  { schema: verifyCodeSchema, options: { secrets: ['SIGN_IN_CODE_KEY'] } },
  async ({ email, code }) => {
    const user = await requireInvitedUser(email);
    const codeHash = hashSignInCode(user.id, code);
    const { error } = await updateSignInState(user.id, (state, now) => attemptCode(state, codeHash, now));
    if (error) {
      throw error;
    }
    await acceptInvitations(user.id);
    return { customToken: await getAdminAuth().createCustomToken(user.id) };
  },
);
