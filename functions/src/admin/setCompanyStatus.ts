import { setCompanyStatusSchema } from '@footing/domain/admin/schemas';
import { defineAdminChange } from './adminTransaction';
import { requireCompany } from './requireCompany';
import { updateRecord } from './updateRecord';

export const setCompanyStatus = defineAdminChange<'setCompanyStatus'>(
  setCompanyStatusSchema,
  async ({ companyId, status }, transaction) => {
    await requireCompany(companyId, transaction);
    updateRecord(transaction, 'companies', companyId, { status });
  },
);
