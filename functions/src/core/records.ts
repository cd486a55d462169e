import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import {
  isTombstone,
  type CollectionName,
  type RecordsByCollection,
} from '@footing/domain/records/collections';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import { requireFound } from '@footing/domain/records/requireFound';
import { getDatabase } from './firebase';

export function getReference(collection: string, id: string): DocumentReference {
  return getDatabase().collection(collection).doc(id);
}

export function queryCompanyRecords(collection: CollectionName, companyId: string): Query {
  return getDatabase().collection(collection).where('companyId', '==', companyId);
}

/** Returns null for a missing document and for a tombstone. */
export function decodeSnapshot<Decoded extends { id: string }>(snapshot: DocumentSnapshot): Decoded | null {
  const data = snapshot.data();
  return data && !isTombstone(data) ? decodeRecord<Decoded>(snapshot.id, data) : null;
}

/** Leaves out tombstones. */
export function decodeQuerySnapshot<Decoded extends { id: string }>(snapshot: QuerySnapshot): Decoded[] {
  return snapshot.docs.flatMap(document => decodeSnapshot<Decoded>(document) ?? []);
}

/** Reads one document, inside `transaction` if one is given. */
export async function readDocument<Decoded extends { id: string }>(
  collection: string,
  id: string,
  transaction?: Transaction,
): Promise<Decoded | null> {
  const reference = getReference(collection, id);
  return decodeSnapshot<Decoded>(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Runs `query`, inside `transaction` if one is given. Leaves out tombstones. */
export async function readQuery<Decoded extends { id: string }>(
  query: Query,
  transaction?: Transaction,
): Promise<Decoded[]> {
  return decodeQuerySnapshot<Decoded>(await (transaction ? transaction.get(query) : query.get()));
}

/** Reads the records of one company. A tombstone or another company's record counts as missing. */
export class CompanyRecordReader {
  constructor(
    private readonly companyId: string,
    private readonly transaction?: Transaction,
  ) {}

  /** Leaves out the missing ones. */
  async findRecords<Name extends CollectionName>(
    collection: Name,
    ids: string[],
  ): Promise<RecordsByCollection[Name][]> {
    if (ids.length === 0) {
      return [];
    }
    const references = [...new Set(ids)].map(id => getReference(collection, id));
    const snapshots = await (this.transaction
      ? this.transaction.getAll(...references)
      : getDatabase().getAll(...references));
    return snapshots.flatMap(snapshot => {
      const record = decodeSnapshot<RecordsByCollection[Name]>(snapshot);
      return record?.companyId === this.companyId ? [record] : [];
    });
  }

  async findRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordsByCollection[Name] | undefined> {
    const [record] = await this.findRecords(collection, [id]);
    return record;
  }

  async requireRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): Promise<RecordsByCollection[Name]> {
    return requireFound(await this.findRecord(collection, id), collection, id);
  }

  /** Returns the records whose `field` equals `value`. */
  queryRecords<Name extends CollectionName>(
    collection: Name,
    field: keyof RecordsByCollection[Name] & string,
    value: string,
  ): Promise<RecordsByCollection[Name][]> {
    const query = queryCompanyRecords(collection, this.companyId).where(field, '==', value);
    return readQuery(query, this.transaction);
  }
}
