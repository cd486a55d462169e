import { DomainError } from '@footing/domain/errors';
import type { User } from '@footing/domain/users/types';
import { findUserByEmail } from './findUserByEmail';
import { readUserMemberships } from './readUserMemberships';

async function hasCurrentMembership(userId: string): Promise<boolean> {
  return (await readUserMemberships(userId)).some(membership => membership.removedAt === null);
}

/** An admin needs no membership, because the first admin has no company yet. */
export async function requireInvitedUser(email: string): Promise<User> {
  const user = await findUserByEmail(email);
  if (user && (user.role === 'admin' || (await hasCurrentMembership(user.id)))) {
    return user;
  }
  throw new DomainError('email-not-invited', 'The email parameter matches no admin and no current member');
}
