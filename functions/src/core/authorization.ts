import type { Transaction } from 'firebase-admin/firestore';
import { getMembershipId } from '@footing/domain/companies/membership';
import type { Company, Membership, MembershipRole } from '@footing/domain/companies/types';
import { DomainError } from '@footing/domain/errors';
import type { User } from '@footing/domain/users/types';
import { readDocument } from './records';

export interface MembershipRequirement {
  companyId: string;
  userId: string;
  /** Omit to admit both roles. */
  role?: MembershipRole;
  /** An inactive company admits `read` only. */
  access: 'read' | 'write';
}

export interface CompanyAccess {
  company: Company;
  membership: Membership;
}

export async function findCurrentMembership(
  companyId: string,
  userId: string,
  transaction?: Transaction,
): Promise<Membership | null> {
  const membership = await readDocument<Membership>(
    'memberships',
    getMembershipId(companyId, userId),
    transaction,
  );
  return membership?.removedAt === null ? membership : null;
}

export function requireActiveStatus({ id, status }: Company): void {
  if (status !== 'active') {
    throw new DomainError('company-inactive', `companyId=${id} has status=${status}`);
  }
}

/** Reads the membership on every request, because an ID token outlives a removal by up to an hour. */
export async function requireMembership(
  { companyId, userId, role, access }: MembershipRequirement,
  transaction?: Transaction,
): Promise<CompanyAccess> {
  const [membership, company] = await Promise.all([
    findCurrentMembership(companyId, userId, transaction),
    readDocument<Company>('companies', companyId, transaction),
  ]);
  if (!company || !membership) {
    throw new DomainError('not-a-member', `userId=${userId} is not a member of companyId=${companyId}`);
  }
  if (role && membership.role !== role) {
    throw new DomainError('role-not-allowed', `role=${membership.role} does not match required role=${role}`);
  }
  if (access === 'write') {
    requireActiveStatus(company);
  }
  return { company, membership };
}

export async function requireAdmin(userId: string, transaction?: Transaction): Promise<User> {
  const user = await readDocument<User>('users', userId, transaction);
  if (user?.role !== 'admin') {
    throw new DomainError('role-not-allowed', `userId=${userId} does not have role=admin`);
  }
  return user;
}
