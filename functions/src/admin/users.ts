import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@footing/domain/errors';
import { requireFound } from '@footing/domain/records/requireFound';
import type { User, UserRole } from '@footing/domain/users/types';
import { readUserMemberships } from '../auth/readUserMemberships';
import { encodeFields } from '../core/encodeRecord';
import { getDatabase } from '../core/firebase';
import { getReference, readDocument } from '../core/records';

/** Firebase creates the Auth user at the first sign-in. */
export function createUser(email: string, role: UserRole, transaction: Transaction): User {
  const id = randomUUID();
  const fields: Omit<User, 'id'> = {
    email,
    displayName: '',
    role,
    hasMembership: false,
    notificationSettings: {
      todos: true,
      transactionQuestions: true,
      unreadMessages: true,
      dueDateReminders: true,
    },
    firstSignedInAt: null,
    createdAt: Date.now(),
  };
  transaction.create(getReference('users', id), encodeFields(fields));
  return { id, ...fields };
}

export function setUserRole(userId: string, role: UserRole, transaction: Transaction): void {
  transaction.update(getReference('users', userId), { role });
}

export async function requireStaffUser(userId: string, transaction: Transaction): Promise<User> {
  const user = requireFound(await readDocument<User>('users', userId, transaction), 'users', userId);
  if (user.role === 'client') {
    throw new DomainError('user-is-client', `userId=${userId} has role=client`);
  }
  return user;
}

/** A person is a client everywhere or staff everywhere, so they change sides only while they have no access. */
export async function requireCompatibleRole(
  user: User,
  role: UserRole,
  transaction: Transaction,
): Promise<void> {
  const isClient = user.role === 'client';
  if (isClient === (role === 'client')) {
    return;
  }
  const memberships = await readUserMemberships(user.id, transaction);
  if (user.role === 'admin' || memberships.some(membership => membership.removedAt === null)) {
    throw new DomainError(
      isClient ? 'user-is-client' : 'user-is-staff',
      `userId=${user.id} has role=${user.role}, which excludes role=${role}`,
    );
  }
}

/** Throws if `user` is the only admin. */
export async function requireRemainingAdmin(user: User, transaction: Transaction): Promise<void> {
  if (user.role !== 'admin') {
    return;
  }
  const admins = await transaction.get(
    getDatabase().collection('users').where('role', '==', 'admin').limit(2),
  );
  if (admins.size < 2) {
    throw new DomainError('last-admin', `userId=${user.id} is the only user with role=admin`);
  }
}
