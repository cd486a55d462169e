import { updateCompanySchema } from '@footing/domain/admin/schemas';
import { updateRecord } from '../core/updateRecord';
import { defineAdminChange } from './adminTransaction';
import { requireCompany } from './requireCompany';

export const updateCompany = defineAdminChange<'updateCompany'>(
  updateCompanySchema,
  async ({ companyId, ...fields }, transaction) => {
    await requireCompany(companyId, transaction);
    updateRecord(transaction, 'companies', companyId, fields);
  },
);
