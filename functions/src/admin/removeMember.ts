import { removeMemberSchema } from '@footing/domain/admin/schemas';
import { findCurrentMembership } from '../core/authorization';
import { defineAdminChange } from './adminTransaction';
import { endMemberships } from './memberships';

export const removeMember = defineAdminChange<'removeMember'>(
  removeMemberSchema,
  async ({ companyId, userId }, transaction) => {
    if (await findCurrentMembership(companyId, userId, transaction)) {
      await endMemberships(userId, [companyId], transaction);
    }
  },
);
