import { setClassificationArchivedSchema } from '@footing/domain/admin/schemas';
import { CompanyRecordReader } from '../core/records';
import { defineAdminChange } from './adminTransaction';
import { requireActiveCompany } from './requireCompany';
import { updateRecord } from './updateRecord';

export const setClassificationArchived = defineAdminChange<'setClassificationArchived'>(
  setClassificationArchivedSchema,
  async ({ companyId, collection, id, archived }, transaction) => {
    await requireActiveCompany(companyId, transaction);
    await new CompanyRecordReader(companyId, transaction).requireRecord(collection, id);
    updateRecord(transaction, collection, id, { archived });
  },
);
