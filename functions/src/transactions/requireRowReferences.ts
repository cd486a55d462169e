import { DomainError } from '@footing/domain/errors';
import type { ImportRow } from '@footing/domain/transactions/types';
import { CompanyRecordReader } from '../core/records';

const REFERENCE_FIELDS = [
  { field: 'categoryId', collection: 'categories' },
  { field: 'dimensionId', collection: 'dimensions' },
] as const;

/** Throws `invalid-request` if a row names a category or dimension that the company does not have. */
export async function requireRowReferences(rows: readonly ImportRow[], companyId: string): Promise<void> {
  const reader = new CompanyRecordReader(companyId);
  for (const { field, collection } of REFERENCE_FIELDS) {
    const rowIds = rows.map(row => row[field] ?? null);
    const records = await reader.findRecords(
      collection,
      rowIds.filter(id => id !== null),
    );
    const storedIds = new Set(records.map(record => record.id));
    const rowIndex = rowIds.findIndex(id => id !== null && !storedIds.has(id));
    if (rowIndex !== -1) {
      const path = `transactions[${rowIndex}].${field}`;
      throw new DomainError('invalid-request', `field=${path} names no record of companyId=${companyId}`, {
        field: path,
      });
    }
  }
}
