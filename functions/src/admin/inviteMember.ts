import type { Transaction } from 'firebase-admin/firestore';
import { inviteMemberSchema } from '@footing/domain/admin/schemas';
import type { InvitationFields } from '@footing/domain/admin/types';
import type { Membership } from '@footing/domain/companies/types';
import { findUserByEmail } from '../auth/findUserByEmail';
import { findCurrentMembership } from '../core/authorization';
import { defineCallable } from '../core/defineCallable';
import { recomputeCompanySummaries } from '../summaries/recomputeCompanySummaries';
import { runAdminTransaction } from './adminTransaction';
import { buildInvitationMail } from './invitationMail';
import { startMembership } from './memberships';
import { requireActiveCompany } from './requireCompany';
import { attemptInvitation } from './sendInvitation';
import { createUser, requireCompatibleRole, setUserRole } from './users';

async function findOrStartMembership(
  companyId: string,
  { email, role }: InvitationFields,
  transaction: Transaction,
): Promise<Membership> {
  const user = await findUserByEmail(email, transaction);
  if (!user) {
    return startMembership(companyId, createUser(email, role, transaction), transaction);
  }
  await requireCompatibleRole(user, role, transaction);
  const currentMembership = await findCurrentMembership(companyId, user.id, transaction);
  if (currentMembership) {
    return currentMembership;
  }
  if (user.role !== 'admin' && user.role !== role) {
    setUserRole(user.id, role, transaction);
  }
  return startMembership(companyId, { ...user, role }, transaction);
}

export const inviteMember = defineCallable<'inviteMember'>(
  { schema: inviteMemberSchema, options: { secrets: ['SMTP_URL'] } },
  async ({ companyId, email, role }, callerUserId) => {
    const { company, membership } = await runAdminTransaction(callerUserId, async transaction => ({
      company: await requireActiveCompany(companyId, transaction),
      membership: await findOrStartMembership(companyId, { email, role }, transaction),
    }));
    if (membership.invitationSentAt !== null) {
      return { outcome: membership.acceptedAt === null ? 'alreadyInvited' : 'alreadyMember' };
    }
    // The phone lists a company by its summary, which must exist by the time that the mail is opened.
    await recomputeCompanySummaries(companyId);
    const isSent = await attemptInvitation({
      recipient: { email, displayName: membership.displayName },
      content: buildInvitationMail(email, role, company.name),
      membershipIds: [membership.id],
    });
    return { outcome: isSent ? 'sent' : 'mailFailed' };
  },
);
