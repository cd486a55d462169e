import type { Transaction } from 'firebase-admin/firestore';
import type { Company } from '@footing/domain/companies/types';
import { DomainError } from '@footing/domain/errors';
import { getDatabase } from '../core/firebase';
import { readQuery } from '../core/records';

/**
 * Throws if another company has `name`, unless `storedCompany` has it too. A form that is reopened after a
 * lost response has a new id, so only the name shows that it repeats a creation.
 */
export async function requireUniqueCompanyName(
  name: string,
  storedCompany: Company | null,
  transaction: Transaction,
): Promise<void> {
  if (name === storedCompany?.name) {
    return;
  }
  const [duplicate] = await readQuery<Company>(
    getDatabase().collection('companies').where('name', '==', name).limit(1),
    transaction,
  );
  if (duplicate) {
    throw new DomainError('company-name-taken', `companyId=${duplicate.id} has name=${name}`, {
      context: duplicate.status,
    });
  }
}
