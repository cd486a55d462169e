import { setAdminRoleSchema } from '@footing/domain/admin/schemas';
import { defineAdminChange } from './adminTransaction';
import { requireRemainingAdmin, requireStaffUser, setUserRole } from './users';

export const setAdminRole = defineAdminChange<'setAdminRole'>(
  setAdminRoleSchema,
  async ({ userId, isAdmin }, transaction) => {
    const user = await requireStaffUser(userId, transaction);
    if (!isAdmin) {
      await requireRemainingAdmin(user, transaction);
    }
    setUserRole(userId, isAdmin ? 'admin' : 'accountant', transaction);
  },
);
