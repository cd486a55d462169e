import { buffer } from 'node:stream/consumers';
import { FieldValue, type Query } from 'firebase-admin/firestore';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import { createAuthUsers, writeRecords } from '../../../dev/fixtures/writeRecords';
import { drawPdf, drawReceipt } from '../../../dev/seed/sampleFiles';
import { encodeFields } from '../../../functions/src/core/encodeRecord';
import { getAdminAuth, getDatabase } from '../../../functions/src/core/firebase';
import { decodeQuerySnapshot, getReference } from '../../../functions/src/core/records';
import { getObjectStore } from '../../../functions/src/objectStore/getObjectStore';
import { recomputeCompanySummaries } from '../../../functions/src/summaries/recomputeCompanySummaries';

/** The server-side operations of tests. Parameters and results are JSON values, with bytes as base64. */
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

  putObject(key: string, base64Content: string, mimeType: string): Promise<void> {
    return getObjectStore().putObject(key, Buffer.from(base64Content, 'base64'), mimeType);
  },

  async readObject(key: string): Promise<string> {
    return (await buffer(await getObjectStore().readObject(key))).toString('base64');
  },

  async drawPdf(title: string): Promise<string> {
    return (await drawPdf('sample.pdf', title)).buffer.toString('base64');
  },

  async drawReceipt(vendor: string): Promise<string> {
    return (await drawReceipt('sample.jpg', vendor, [])).buffer.toString('base64');
  },
};

export type AdminOperations = typeof adminOperations;
