import { DomainError } from '@footing/domain/errors';
import { CLASSIFICATION_FIELDS, COLLECTION_BY_FIELD } from '@footing/domain/transactions/classifications';
import type { ImportRow } from '@footing/domain/transactions/types';
import { CompanyRecordReader } from '../core/records';
import { readClassifications } from './readClassifications';

/** Throws `invalid-request` if a row names a category or dimension that the company does not have. */
export async function requireRowReferences(rows: readonly ImportRow[], companyId: string): Promise<void> {
  const classifications = await readClassifications(new CompanyRecordReader(companyId), rows);
  for (const field of CLASSIFICATION_FIELDS) {
    const storedIds = new Set(classifications[COLLECTION_BY_FIELD[field]].map(record => record.id));
    const rowIndex = rows.map(row => row[field]).findIndex(id => id && !storedIds.has(id));
    if (rowIndex !== -1) {
      const path = `transactions[${rowIndex}].${field}`;
      throw new DomainError('invalid-request', `field=${path} names no record of companyId=${companyId}`, {
        field: path,
      });
    }
  }
}
