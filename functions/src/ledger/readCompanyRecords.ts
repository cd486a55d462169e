import type { CollectionName, RecordsByCollection } from '@footing/domain/records/collections';
import { decodeQuerySnapshot, queryCompanyRecords } from '../core/records';

export async function readCompanyRecords<Name extends CollectionName>(
  collection: Name,
  companyId: string,
): Promise<RecordsByCollection[Name][]> {
  return decodeQuerySnapshot(await queryCompanyRecords(collection, companyId).get());
}
