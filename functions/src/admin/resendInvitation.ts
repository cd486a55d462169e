import { resendInvitationSchema } from '@footing/domain/admin/schemas';
import { requireFound } from '@footing/domain/records/requireFound';
import { findCurrentMembership } from '../core/authorization';
import { defineCallable } from '../core/defineCallable';
import { runAdminTransaction } from './adminTransaction';
import { buildInvitationMail } from './invitationMail';
import { requireActiveCompany } from './requireCompany';
import { sendInvitation } from './sendInvitation';

export const resendInvitation = defineCallable<'resendInvitation'>(
  { schema: resendInvitationSchema, options: { secrets: ['SMTP_URL'] } },
  async ({ companyId, userId, invitationSentAt }, callerUserId) => {
    const { company, membership } = await runAdminTransaction(callerUserId, async transaction => ({
      company: await requireActiveCompany(companyId, transaction),
      membership: requireFound(
        await findCurrentMembership(companyId, userId, transaction),
        'memberships',
        userId,
      ),
    }));
    if (membership.invitationSentAt === invitationSentAt) {
      const email = requireFound(membership.email, 'users', userId);
      await sendInvitation({
        recipient: { email, displayName: membership.displayName },
        content: buildInvitationMail(email, membership.role, company.name),
        membershipIds: [membership.id],
      });
    }
    return null;
  },
);
