import { updateCompanySchema } from '@footing/domain/admin/schemas';
import { defineAdminChange } from './adminTransaction';
import { requireCompany } from './requireCompany';
import { updateRecord } from './updateRecord';

export const updateCompany = defineAdminChange<'updateCompany'>(
  updateCompanySchema,
  async ({ companyId, ...fields }, transaction) => {
    await requireCompany(companyId, transaction);
    updateRecord(transaction, 'companies', companyId, fields);
  },
);
