import { isDeepStrictEqual } from 'node:util';
import type { DocumentData } from 'firebase-admin/firestore';
import { getDatabase } from '../../functions/src/core/firebase';

async function readDocumentsByPath(): Promise<Map<string, DocumentData>> {
  const collections = await getDatabase().listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  return new Map(snapshots.flatMap(({ docs }) => docs.map(document => [document.ref.path, document.data()])));
}

/** Returns a function that undoes every later change to Firestore's top-level collections. */
export async function createRestorePoint(): Promise<() => Promise<void>> {
  const savedDocuments = await readDocumentsByPath();
  return async () => {
    const currentDocuments = await readDocumentsByPath();
    const batch = getDatabase().batch();
    for (const path of currentDocuments.keys()) {
      if (!savedDocuments.has(path)) {
        batch.delete(getDatabase().doc(path));
      }
    }
    for (const [path, data] of savedDocuments) {
      if (!isDeepStrictEqual(data, currentDocuments.get(path))) {
        batch.set(getDatabase().doc(path), data);
      }
    }
    await batch.commit();
  };
}
