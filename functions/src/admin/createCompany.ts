import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { createCompanySchema } from '@footing/domain/admin/schemas';
import type { CategoryFields, DimensionFields } from '@footing/domain/admin/types';
import type { Company } from '@footing/domain/companies/types';
import { encodeRecord } from '../core/encodeRecord';
import { getReference, readDocument } from '../core/records';
import { updateRecord } from '../core/updateRecord';
import { defineAdminChange } from './adminTransaction';
import { listClassifications } from './classifications';
import { DEFAULT_CATEGORIES, DEFAULT_DIMENSIONS } from './defaultLists';
import { requireCompany } from './requireCompany';
import { requireUniqueCompanyName } from './requireUniqueCompanyName';

interface StartingLists {
  categories: CategoryFields[];
  dimensions: DimensionFields[];
}

async function readStartingLists(
  sourceCompanyId: string | null,
  transaction: Transaction,
): Promise<StartingLists> {
  if (sourceCompanyId === null) {
    return { categories: DEFAULT_CATEGORIES, dimensions: DEFAULT_DIMENSIONS };
  }
  await requireCompany(sourceCompanyId, transaction);
  const categories = await listClassifications('categories', sourceCompanyId, transaction);
  const dimensions = await listClassifications('dimensions', sourceCompanyId, transaction);
  return {
    categories: categories.filter(category => !category.archived),
    dimensions: dimensions.filter(dimension => !dimension.archived),
  };
}

export const createCompany = defineAdminChange<'createCompany'>(
  createCompanySchema,
  async ({ companyId, sourceCompanyId, ...fields }, transaction) => {
    const storedCompany = await readDocument<Company>('companies', companyId, transaction);
    await requireUniqueCompanyName(fields.name, storedCompany, transaction);
    if (storedCompany) {
      // The first response was lost, and the admin can have corrected the form before sending it again.
      updateRecord(transaction, 'companies', companyId, fields);
      return;
    }
    const lists = await readStartingLists(sourceCompanyId, transaction);

    const company: Omit<Company, 'updatedAt'> = {
      id: companyId,
      ...fields,
      status: 'active',
      lastRemindedAt: null,
      createdAt: Date.now(),
    };
    transaction.create(getReference('companies', companyId), encodeRecord(company));
    for (const collection of ['categories', 'dimensions'] as const) {
      for (const sourceFields of lists[collection]) {
        const record = { ...sourceFields, id: randomUUID(), companyId, archived: false };
        transaction.create(getReference(collection, record.id), encodeRecord(record));
      }
    }
  },
);
