import { encodeRecord } from '../core/encodeRecord';
import { getReference, readDocument } from '../core/records';
import { getObjectStore } from '../objectStore/getObjectStore';
import { PART_SIZE_BYTES, type MultipartUpload, type StoredPart } from '../objectStore/ObjectStore';

export const UPLOAD_SESSIONS_COLLECTION = 'uploadSessions';

/** The multipart upload of the document with the same id. */
export interface UploadSession extends MultipartUpload {
  id: string;
  companyId: string;
}

export interface OpenUpload {
  session: UploadSession;
  storedParts: StoredPart[];
}

export interface PartRange {
  partNumber: number;
  start: number;
  end: number;
}

/** Also renews `updatedAt`, from which `clearAbandonedUploads` measures inactivity. */
export async function saveUploadSession(session: UploadSession): Promise<void> {
  await getReference(UPLOAD_SESSIONS_COLLECTION, session.id).set(encodeRecord(session));
}

/** Returns null unless a part is stored: SeaweedFS reports an upload that it has dropped as an empty one. */
export async function findOpenUpload(documentId: string): Promise<OpenUpload | null> {
  const session = await readDocument<UploadSession>(UPLOAD_SESSIONS_COLLECTION, documentId);
  const storedParts = session ? await getObjectStore().listParts(session) : [];
  return session && storedParts.length > 0 ? { session, storedParts } : null;
}

/** Deletes the session and any parts that it still has. */
export async function closeUploadSession(documentId: string): Promise<void> {
  const session = await readDocument<UploadSession>(UPLOAD_SESSIONS_COLLECTION, documentId);
  if (session) {
    await getObjectStore().abortMultipartUpload(session);
    await getReference(UPLOAD_SESSIONS_COLLECTION, documentId).delete();
  }
}

export function findMissingParts(sizeBytes: number, storedParts: StoredPart[]): PartRange[] {
  const expectedParts = Array.from({ length: Math.ceil(sizeBytes / PART_SIZE_BYTES) }, (_, index) => ({
    partNumber: index + 1,
    start: index * PART_SIZE_BYTES,
    end: Math.min((index + 1) * PART_SIZE_BYTES, sizeBytes),
  }));
  return expectedParts.filter(
    ({ partNumber, start, end }) =>
      !storedParts.some(part => part.partNumber === partNumber && part.sizeBytes === end - start),
  );
}
