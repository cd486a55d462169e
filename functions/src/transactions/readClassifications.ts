import type { Classifications } from '@footing/domain/transactions/classifications';
import type { EditableFields } from '@footing/domain/transactions/types';
import type { CompanyRecordReader } from '../core/records';

/** Reads the company's categories and dimensions that `fieldSets` refer to. */
export async function readClassifications(
  records: CompanyRecordReader,
  fieldSets: readonly Partial<EditableFields>[],
): Promise<Classifications> {
  const categoryIds = fieldSets.flatMap(fields => fields.categoryId ?? []);
  const dimensionIds = fieldSets.flatMap(fields => fields.dimensionId ?? []);
  const [categories, dimensions] = await Promise.all([
    records.findRecords('categories', categoryIds),
    records.findRecords('dimensions', dimensionIds),
  ]);
  return { categories, dimensions };
}
