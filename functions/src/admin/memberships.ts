import type { Transaction } from 'firebase-admin/firestore';
import { getMembershipId } from '@footing/domain/companies/membership';
import type { Membership } from '@footing/domain/companies/types';
import type { Todo } from '@footing/domain/todos/types';
import type { User } from '@footing/domain/users/types';
import { readUserMemberships } from '../auth/readUserMemberships';
import { getDatabase } from '../core/firebase';
import { getReference, readQuery } from '../core/records';
import { replaceRecord } from '../core/replaceRecord';
import { updateRecord } from '../core/updateRecord';

/** Also replaces a removed membership. A user who has signed in before accepts at once. */
export function startMembership(companyId: string, user: User, transaction: Transaction): Membership {
  const now = Date.now();
  const membership: Membership = {
    id: getMembershipId(companyId, user.id),
    companyId,
    userId: user.id,
    role: user.role === 'client' ? 'client' : 'accountant',
    displayName: user.displayName,
    email: user.email,
    invitedAt: now,
    invitationSentAt: null,
    acceptedAt: user.firstSignedInAt === null ? null : now,
    removedAt: null,
    updatedAt: now,
  };
  replaceRecord(transaction, 'memberships', membership);
  if (!user.hasMembership) {
    transaction.update(getReference('users', user.id), { hasMembership: true });
  }
  return membership;
}

/**
 * Ends current memberships of one user, deletes their summaries and gives their to-dos to the whole company.
 * It reads before it writes, so it must precede every other write of `transaction`.
 */
export async function endMemberships(
  userId: string,
  companyIds: string[],
  transaction: Transaction,
): Promise<void> {
  const currentCompanyIds = listCurrentCompanyIds(await readUserMemberships(userId, transaction));
  const assignedTodos = await readQuery<Pick<Todo, 'id' | 'companyId'>>(
    getDatabase().collection('todos').where('assigneeUserId', '==', userId).select('companyId'),
    transaction,
  );

  if (currentCompanyIds.every(companyId => companyIds.includes(companyId))) {
    transaction.update(getReference('users', userId), { hasMembership: false });
  }
  for (const todo of assignedTodos.filter(({ companyId }) => companyIds.includes(companyId))) {
    updateRecord(transaction, 'todos', todo.id, { assigneeUserId: null });
  }
  for (const companyId of companyIds) {
    const membershipId = getMembershipId(companyId, userId);
    updateRecord(transaction, 'memberships', membershipId, { removedAt: Date.now() });
    transaction.delete(getReference('companySummaries', membershipId));
  }
}

export function listCurrentCompanyIds(memberships: Membership[]): string[] {
  return memberships.filter(({ removedAt }) => removedAt === null).map(({ companyId }) => companyId);
}
