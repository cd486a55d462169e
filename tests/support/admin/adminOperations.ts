import { FieldValue, type Query } from 'firebase-admin/firestore';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import { createAuthUsers, writeRecords } from '../../../dev/fixtures/writeRecords';
import { encodeFields } from '../../../functions/src/core/encodeRecord';
import { getAdminAuth, getDatabase } from '../../../functions/src/core/firebase';
import { decodeQuerySnapshot, getReference } from '../../../functions/src/core/records';
import { recomputeCompanySummaries } from '../../../functions/src/summaries/recomputeCompanySummaries';

/** What tests can do with the Admin SDK. Arguments and results must be JSON values. */
export const adminOperations = {
  createAuthUsers,
  writeRecords,
  recomputeCompanySummaries,

  async readRecord(collection: string, id: string): Promise<object | null> {
    const data = (await getReference(collection, id).get()).data();
    return data ? decodeRecord(id, data) : null;
  },

  async queryRecords(collection: string, fields: object): Promise<object[]> {
    let query: Query = getDatabase().collection(collection);
    for (const [name, value] of Object.entries(fields)) {
      query = query.where(name, '==', value);
    }
    return decodeQuerySnapshot(await query.get());
  },

  async updateRecord(collection: string, id: string, fields: object): Promise<void> {
    await getReference(collection, id).update({
      updatedAt: FieldValue.serverTimestamp(),
      ...encodeFields(fields),
    });
  },

  createCustomToken(userId: string): Promise<string> {
    return getAdminAuth().createCustomToken(userId);
  },

  async setUserDisabled(userId: string, disabled: boolean): Promise<void> {
    await getAdminAuth().updateUser(userId, { disabled });
  },
};

export type AdminOperations = typeof adminOperations;
