import type { CompanySummary } from '@footing/domain/companies/types';
import {
  COLLECTION_NAMES,
  isTombstone,
  type CollectionName,
  type RecordsByCollection,
} from '@footing/domain/records/collections';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import type { CompanyRecord } from '@footing/domain/records/types';
import { getDatabase } from '../../../functions/src/core/firebase';

interface ServerRecords extends RecordsByCollection {
  companySummaries: CompanySummary;
  mutationReceipts: CompanyRecord;
}

type ServerCollectionName = keyof ServerRecords;

/** One company's documents on the server, read without rules. */
export class CompanySnapshot {
  private readonly recordsByCollection = new Map<ServerCollectionName, CompanyRecord[]>();

  private constructor(readonly companyId: string) {}

  static async readFromServer(companyId: string): Promise<CompanySnapshot> {
    const snapshot = new CompanySnapshot(companyId);
    for (const collection of [...COLLECTION_NAMES, 'companySummaries', 'mutationReceipts'] as const) {
      const { docs } = await getDatabase().collection(collection).where('companyId', '==', companyId).get();
      snapshot.recordsByCollection.set(
        collection,
        docs.map(document => decodeRecord(document.id, document.data())),
      );
    }
    return snapshot;
  }

  /** Leaves out tombstones. */
  listRecords<Name extends ServerCollectionName>(collection: Name): ServerRecords[Name][] {
    const records = this.recordsByCollection.get(collection) ?? [];
    return records.filter(record => !isTombstone(record)) as ServerRecords[Name][];
  }

  findRecord<Name extends ServerCollectionName>(
    collection: Name,
    id: string,
  ): ServerRecords[Name] | undefined {
    return this.listRecords(collection).find(record => record.id === id);
  }

  isDeleted(collection: CollectionName, id: string): boolean {
    const records = this.recordsByCollection.get(collection) ?? [];
    return records.some(record => record.id === id && isTombstone(record));
  }
}
