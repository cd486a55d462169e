import { setClassificationArchivedSchema } from '@footing/domain/admin/schemas';
import { CompanyRecordReader } from '../core/records';
import { updateRecord } from '../core/updateRecord';
import { defineAdminChange } from './adminTransaction';
import { requireActiveCompany } from './requireCompany';

export const setClassificationArchived = defineAdminChange<'setClassificationArchived'>(
  setClassificationArchivedSchema,
  async ({ companyId, collection, id, archived }, transaction) => {
    await requireActiveCompany(companyId, transaction);
    await new CompanyRecordReader(companyId, transaction).requireRecord(collection, id);
    updateRecord(transaction, collection, id, { archived });
  },
);
