import { collection, doc, onSnapshot, query, updateDoc, where } from 'firebase/firestore';
import type { CompanySummary } from '@footing/domain/companies/types';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import type { User } from '@footing/domain/users/types';
import type { AccountService } from './Backend';
import { requireNetwork, type ServerConnection } from './callFunction';
import { throwDomainError, toDomainError } from './firebaseErrors';
import { withTimeout } from './withTimeout';

// Offline, the SDK emits an empty `fromCache` snapshot, which must not read as "no companies" or "no user".
export function createAccountService(connection: ServerConnection): AccountService {
  return {
    subscribeToUser: (userId, { onNext, onError }) =>
      onSnapshot(
        doc(connection.getFirebase().firestore, 'users', userId),
        { includeMetadataChanges: true },
        snapshot => {
          if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) {
            onNext(snapshot.exists() ? decodeRecord<User>(snapshot.id, snapshot.data()) : null);
          }
        },
        error => onError(toDomainError(error)),
      ),

    subscribeToSummaries: (userId, { onNext, onError }) =>
      onSnapshot(
        query(
          collection(connection.getFirebase().firestore, 'companySummaries'),
          where('userId', '==', userId),
        ),
        { includeMetadataChanges: true },
        snapshot => {
          if (!snapshot.metadata.fromCache) {
            onNext(snapshot.docs.map(document => decodeRecord<CompanySummary>(document.id, document.data())));
          }
        },
        error => onError(toDomainError(error)),
      ),

    async updateProfile(userId, fields) {
      requireNetwork(connection);
      const reference = doc(connection.getFirebase().firestore, 'users', userId);
      await withTimeout(updateDoc(reference, fields)).catch(throwDomainError);
    },
  };
}
