import { removeMemberSchema } from '@footing/domain/admin/schemas';
import { defineAdminChange } from './adminTransaction';
import { endMemberships, findCurrentMembership } from './memberships';

export const removeMember = defineAdminChange<'removeMember'>(
  removeMemberSchema,
  async ({ companyId, userId }, transaction) => {
    if (await findCurrentMembership(companyId, userId, transaction)) {
      await endMemberships(userId, [companyId], transaction);
    }
  },
);
