import {
  GrpcStatus,
  type DocumentData,
  type DocumentSnapshot,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { getDatabase } from './firebase';

// Transactions that read and then write one document deadlock on its lock for seconds.
// A contended document is therefore read without a lock and written with a precondition.

const MAX_ATTEMPT_COUNT = 20;
const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Returns a batch that writes `fields` to the document of `snapshot`, and fails if it has changed since. */
export function createCompareAndSetBatch(snapshot: DocumentSnapshot, fields: DocumentData): WriteBatch {
  const batch = getDatabase().batch();
  return snapshot.updateTime
    ? batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime })
    : batch.create(snapshot.ref, fields);
}

function isConflictError(error: unknown): boolean {
  return CONFLICT_STATUSES.includes((error as { code?: unknown }).code);
}

/** Writes `fields` to the document of `snapshot`. Resolves false if another writer has changed it since. */
export async function attemptCompareAndSet(
  snapshot: DocumentSnapshot,
  fields: DocumentData,
): Promise<boolean> {
  try {
    await createCompareAndSetBatch(snapshot, fields).commit();
    return true;
  } catch (error) {
    if (isConflictError(error)) {
      return false;
    }
    throw error;
  }
}

/** Repeats `readAndWrite` while a precondition fails. Each failure means that another writer succeeded. */
export async function retryOnConflict<Result>(readAndWrite: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    try {
      return await readAndWrite();
    } catch (error) {
      if (!isConflictError(error)) {
        throw error;
      }
    }
  }
  return readAndWrite();
}
