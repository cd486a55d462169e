import { DomainError } from '@footing/domain/errors';
import type { User } from '@footing/domain/users/types';
import { readUserMemberships } from '../auth/readUserMemberships';
import { readDocument } from '../core/records';

/** Admits an admin, and an accountant who still has a company. A departed accountant keeps only the role. */
export async function requireStaff(userId: string): Promise<void> {
  const [user, memberships] = await Promise.all([
    readDocument<User>('users', userId),
    readUserMemberships(userId),
  ]);
  const isAccountant = memberships.some(({ role, removedAt }) => role === 'accountant' && removedAt === null);
  if (!isAccountant && user?.role !== 'admin') {
    throw new DomainError(
      'role-not-allowed',
      `userId=${userId} is neither a current accountant nor an admin`,
    );
  }
}
