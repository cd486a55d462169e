import {
  doc,
  getDocFromServer,
  increment,
  serverTimestamp,
  setDoc,
  updateDoc,
  type Firestore,
} from 'firebase/firestore';
import { getMembershipId } from '@footing/domain/companies/membership';
import type { Company, Membership } from '@footing/domain/companies/types';
import { DomainError } from '@footing/domain/errors';
import { isTombstone } from '@footing/domain/records/collections';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import { requireFound } from '@footing/domain/records/requireFound';
import type { CompanyRecord } from '@footing/domain/records/types';
import type { OwnerWrite, OwnerWriteService, RecordKey } from './Backend';
import { throwDomainError, toDomainError } from './firebaseErrors';
import type { FirestoreConnection } from './FirestoreConnection';
import { withTimeout } from './withTimeout';

async function fetchRecord<Fetched extends { id: string }>(
  firestore: Firestore,
  collection: string,
  id: string,
): Promise<Fetched | null> {
  const read = getDocFromServer(doc(firestore, collection, id));
  const snapshot = await withTimeout(read).catch(throwDomainError);
  return snapshot.exists() ? decodeRecord<Fetched>(id, snapshot.data()) : null;
}

async function requireCurrentMember(firestore: Firestore, { companyId, userId }: OwnerWrite): Promise<void> {
  const membership = await fetchRecord<Membership>(
    firestore,
    'memberships',
    getMembershipId(companyId, userId),
  );
  if (!membership || membership.removedAt !== null) {
    throw new DomainError('not-a-member', `userId=${userId} is not a member of companyId=${companyId}`);
  }
}

/** The membership can end between `write` and this read, which the rules then deny. */
async function fetchWrittenRecord(firestore: Firestore, write: OwnerWrite): Promise<CompanyRecord | null> {
  try {
    return await fetchRecord<CompanyRecord>(firestore, write.collection, write.id);
  } catch (error) {
    if (toDomainError(error).code === 'permission-denied') {
      await requireCurrentMember(firestore, write);
    }
    throw error;
  }
}

/** Throws the business rule that a member's denied write broke, or `permission-denied` if there is none. */
async function throwDenialCause(
  firestore: Firestore,
  companyId: string,
  references: RecordKey[],
): Promise<never> {
  const company = await fetchRecord<Company>(firestore, 'companies', companyId);
  if (company?.status !== 'active') {
    throw new DomainError('company-inactive', `companyId=${companyId} is not active`);
  }
  for (const { collection, id } of references) {
    const record = await fetchRecord(firestore, collection, id);
    requireFound(record && !isTombstone(record) ? record : null, collection, id);
  }
  throw new DomainError('permission-denied', `The rules denied a write to companyId=${companyId}`);
}

/** Resolves false when the rules deny `write`. */
async function isWriteAllowed(write: Promise<void>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    return toDomainError(error).code === 'permission-denied' ? false : throwDomainError(error);
  }
}

function hasFieldValues(record: object, fields: object): boolean {
  return Object.entries(fields).every(([name, value]) => Reflect.get(record, name) === value);
}

export function createOwnerWriteService(database: FirestoreConnection): OwnerWriteService {
  return {
    async createRecord(write) {
      const firestore = database.getInstance();
      const { collection, id, companyId, fields, references = [] } = write;
      const data = { ...fields, companyId, createdAt: serverTimestamp(), updatedAt: serverTimestamp() };
      if (
        await isWriteAllowed(database.writeTracker.trackWrite(setDoc(doc(firestore, collection, id), data)))
      ) {
        return;
      }
      await requireCurrentMember(firestore, write);
      // The rules deny a replayed creation as they deny any other update.
      if (!(await fetchWrittenRecord(firestore, write))) {
        await throwDenialCause(firestore, companyId, references);
      }
    },

    async updateRecord(write) {
      const firestore = database.getInstance();
      const { collection, id, companyId, fields, references = [] } = write;
      const data = { ...fields, updatedAt: serverTimestamp(), revision: increment(1) };
      if (
        await isWriteAllowed(
          database.writeTracker.trackWrite(updateDoc(doc(firestore, collection, id), data)),
        )
      ) {
        return requireFound(await fetchWrittenRecord(firestore, write), collection, id);
      }
      await requireCurrentMember(firestore, write);
      // The rules deny a replay if the record became read-only after the first attempt.
      const record = await fetchWrittenRecord(firestore, write);
      return record && hasFieldValues(record, fields)
        ? record
        : throwDenialCause(firestore, companyId, [{ collection, id }, ...references]);
    },
  };
}
