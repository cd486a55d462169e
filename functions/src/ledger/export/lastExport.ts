import type { Transaction } from 'firebase-admin/firestore';
import type { LastExport } from '@footing/domain/ledger/types';
import { encodeFields } from '../../core/encodeRecord';
import { getDatabase } from '../../core/firebase';
import { getReference, readDocument } from '../../core/records';

/** One document for each company, with the company's id. */
const EXPORTS_COLLECTION = 'ledgerExports';

export function readLastExport(companyId: string, transaction?: Transaction): Promise<LastExport | null> {
  return readDocument<LastExport & { id: string }>(EXPORTS_COLLECTION, companyId, transaction);
}

/** Keeps a later export that was confirmed first. */
export function advanceLastExport(companyId: string, lastExport: LastExport): Promise<LastExport> {
  return getDatabase().runTransaction(async transaction => {
    const storedExport = await readLastExport(companyId, transaction);
    if (storedExport && storedExport.startedAt >= lastExport.startedAt) {
      return storedExport;
    }
    transaction.set(getReference(EXPORTS_COLLECTION, companyId), encodeFields(lastExport));
    return lastExport;
  });
}
