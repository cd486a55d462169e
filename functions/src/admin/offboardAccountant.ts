import type { Transaction } from 'firebase-admin/firestore';
import { offboardAccountantSchema } from '@footing/domain/admin/schemas';
import type { User } from '@footing/domain/users/types';
import { readUserMemberships } from '../auth/readUserMemberships';
import { defineCallable } from '../core/defineCallable';
import { runAdminTransaction } from './adminTransaction';
import { buildHandoverMail } from './invitationMail';
import { endMemberships, listCurrentCompanyIds, startMembership } from './memberships';
import { requireCompany } from './requireCompany';
import { attemptInvitation, type Invitation } from './sendInvitation';
import { requireStaffUser, setUserRole } from './users';

/** Returns the mail about the companies that are new to `successor`, or null if there are none. */
async function transferCompanies(
  userId: string,
  successor: User,
  transaction: Transaction,
): Promise<Invitation | null> {
  const companyIds = listCurrentCompanyIds(await readUserMemberships(userId, transaction));
  const successorCompanyIds = listCurrentCompanyIds(await readUserMemberships(successor.id, transaction));
  const newCompanies = await Promise.all(
    companyIds.filter(id => !successorCompanyIds.includes(id)).map(id => requireCompany(id, transaction)),
  );

  await endMemberships(userId, companyIds, transaction);
  if (newCompanies.length === 0) {
    return null;
  }
  const memberships = newCompanies.map(company => startMembership(company.id, successor, transaction));
  return {
    recipient: successor,
    content: buildHandoverMail(successor.email, newCompanies.map(company => company.name).sort()),
    membershipIds: memberships.map(membership => membership.id),
  };
}

export const offboardAccountant = defineCallable<'offboardAccountant'>(
  { schema: offboardAccountantSchema, options: { secrets: ['SMTP_URL'] } },
  async ({ userId, successorUserId }, callerUserId) => {
    const invitation = await runAdminTransaction(callerUserId, async transaction => {
      const user = await requireStaffUser(userId, transaction);
      const successor = await requireStaffUser(successorUserId, transaction);
      const handoverInvitation = await transferCompanies(userId, successor, transaction);
      // A departed admin could invite themselves again. The caller keeps the role, so one admin remains.
      if (user.role === 'admin' && userId !== callerUserId) {
        setUserRole(userId, 'accountant', transaction);
      }
      return handoverInvitation;
    });
    return { hasMailFailed: invitation !== null && !(await attemptInvitation(invitation)) };
  },
);
