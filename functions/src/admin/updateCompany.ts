import { updateCompanySchema } from '@footing/domain/admin/schemas';
import { updateRecord } from '../core/updateRecord';
import { defineAdminChange } from './adminTransaction';
import { requireCompany } from './requireCompany';
import { requireUniqueCompanyName } from './requireUniqueCompanyName';

export const updateCompany = defineAdminChange<'updateCompany'>(
  updateCompanySchema,
  async ({ companyId, ...fields }, transaction) => {
    const storedCompany = await requireCompany(companyId, transaction);
    await requireUniqueCompanyName(fields.name, storedCompany, transaction);
    updateRecord(transaction, 'companies', companyId, fields);
  },
);
