import { accountStatusSchema } from '@footing/domain/account/schemas';
import { definePublicCallable } from '../core/defineCallable';
import { getDeletionMarker } from './deletionMarker';

/** Public, because a deleted user has no ID token. A `userId` is random and names no person. */
export const getAccountStatus = definePublicCallable<'getAccountStatus'>(
  { schema: accountStatusSchema },
  async ({ userId }) => ({ isDeleted: (await getDeletionMarker(userId).get()).exists }),
);
