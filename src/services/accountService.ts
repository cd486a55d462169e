import { collection, doc, query, setDoc, where } from 'firebase/firestore';
import type { AccountService } from './Backend';
import { requireNetwork, type ServerConnection } from './callFunction';
import { throwDomainError } from './firebaseErrors';
import type { FirestoreConnection } from './FirestoreConnection';
import { subscribeToDocument, subscribeToQuery } from './subscriptions';
import { withTimeout } from './withTimeout';

export function createAccountService(
  database: FirestoreConnection,
  connection: ServerConnection,
): AccountService {
  return {
    subscribeToUser: (userId, observer) =>
      subscribeToDocument(doc(database.getInstance(), 'users', userId), observer),

    subscribeToSummaries(userId, observer) {
      const summaries = collection(database.getInstance(), 'companySummaries');
      return subscribeToQuery(query(summaries, where('userId', '==', userId)), observer);
    },

    subscribeToTemplates: observer =>
      subscribeToQuery(collection(database.getInstance(), 'todoTemplates'), observer),

    subscribeToRecord: (key, observer) =>
      subscribeToDocument(doc(database.getInstance(), key.collection, key.id), observer),

    async updateProfile(userId, changes) {
      requireNetwork(connection);
      const reference = doc(database.getInstance(), 'users', userId);
      // A merge leaves the other notification settings as they are, whichever phone last changed them.
      await withTimeout(setDoc(reference, changes, { merge: true })).catch(throwDomainError);
    },
  };
}
