import { onSnapshot, type DocumentReference, type Query } from 'firebase/firestore';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import type { Unsubscribe } from '../platform/device';
import type { Observer } from './Backend';
import { toDomainError } from './firebaseErrors';

// Offline, the SDK emits an empty `fromCache` snapshot, which must not read as "no companies" or "no user".

export function subscribeToDocument<Decoded extends { id: string }>(
  reference: DocumentReference,
  { onNext, onError }: Observer<Decoded | null>,
): Unsubscribe {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    snapshot => {
      if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) {
        onNext(snapshot.exists() ? decodeRecord<Decoded>(snapshot.id, snapshot.data()) : null);
      }
    },
    error => onError(toDomainError(error)),
  );
}

export function subscribeToQuery<Decoded extends { id: string }>(
  recordsQuery: Query,
  { onNext, onError }: Observer<Decoded[]>,
): Unsubscribe {
  return onSnapshot(
    recordsQuery,
    { includeMetadataChanges: true },
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        onNext(snapshot.docs.map(document => decodeRecord<Decoded>(document.id, document.data())));
      }
    },
    error => onError(toDomainError(error)),
  );
}
