import { setCompanyStatusSchema } from '@footing/domain/admin/schemas';
import { updateRecord } from '../core/updateRecord';
import { defineAdminChange } from './adminTransaction';
import { requireCompany } from './requireCompany';

export const setCompanyStatus = defineAdminChange<'setCompanyStatus'>(
  setCompanyStatusSchema,
  async ({ companyId, status }, transaction) => {
    await requireCompany(companyId, transaction);
    updateRecord(transaction, 'companies', companyId, { status });
  },
);
