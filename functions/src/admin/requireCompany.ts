import type { Transaction } from 'firebase-admin/firestore';
import type { Company } from '@footing/domain/companies/types';
import { requireFound } from '@footing/domain/records/requireFound';
import { requireActiveStatus } from '../core/authorization';
import { readDocument } from '../core/records';

export async function requireCompany(companyId: string, transaction: Transaction): Promise<Company> {
  return requireFound(
    await readDocument<Company>('companies', companyId, transaction),
    'companies',
    companyId,
  );
}

export async function requireActiveCompany(companyId: string, transaction: Transaction): Promise<Company> {
  const company = await requireCompany(companyId, transaction);
  requireActiveStatus(company);
  return company;
}
