import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { LedgerImportKey } from '@footing/domain/ledger/contracts';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { requireFound } from '@footing/domain/records/requireFound';
import { encodeRecord } from '../../core/encodeRecord';
import { getDatabase } from '../../core/firebase';
import { decodeQuerySnapshot, getReference, readDocument } from '../../core/records';

const IMPORTS_COLLECTION = 'ledgerImports';
const RECENT_IMPORT_COUNT = 20;

export interface StoredImport extends LedgerImport {
  /** Names the batches. Each attempt to start has its own, so a late attempt cannot overwrite them. */
  stagingId: string;
}

function getImportReference(importId: string): DocumentReference {
  return getReference(IMPORTS_COLLECTION, importId);
}

/** Returns null if the id is unused, and throws `record-not-found` if another company has used it. */
export async function readImport(
  { companyId, importId }: LedgerImportKey,
  transaction?: Transaction,
): Promise<StoredImport | null> {
  const record = await readDocument<StoredImport>(IMPORTS_COLLECTION, importId, transaction);
  return record && requireFound(record.companyId === companyId ? record : null, IMPORTS_COLLECTION, importId);
}

export async function requireImport(key: LedgerImportKey, transaction?: Transaction): Promise<StoredImport> {
  return requireFound(await readImport(key, transaction), IMPORTS_COLLECTION, key.importId);
}

export function writeImport(record: StoredImport, transaction: Transaction): StoredImport {
  transaction.set(getImportReference(record.id), encodeRecord(record));
  return record;
}

export async function readRecentImports(companyId: string): Promise<StoredImport[]> {
  const snapshot = await getDatabase()
    .collection(IMPORTS_COLLECTION)
    .where('companyId', '==', companyId)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_IMPORT_COUNT)
    .get();
  return decodeQuerySnapshot(snapshot);
}
