import {
  collection,
  documentId,
  endBefore,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import type { CompanyRecord } from '@footing/domain/records/types';
import type { BackfillPosition, CollectionScope, ReplicaService } from './Backend';
import { throwDomainError, toDomainError } from './firebaseErrors';
import type { FirestoreConnection } from './FirestoreConnection';
import { withTimeout } from './withTimeout';

const BACKFILL_PAGE_SIZE = 1000;
export const PAGE_TIMEOUT_MS = 120_000;

function decodeDocument(document: QueryDocumentSnapshot): CompanyRecord {
  return decodeRecord(document.id, document.data());
}

function getBackfillPosition(document: QueryDocumentSnapshot): BackfillPosition {
  const { seconds, nanoseconds } = document.get('updatedAt') as Timestamp;
  return { seconds, nanoseconds, id: document.id };
}

async function fetchDocuments(recordsQuery: Query): Promise<QueryDocumentSnapshot[]> {
  const snapshot = await withTimeout(getDocsFromServer(recordsQuery), PAGE_TIMEOUT_MS).catch(
    throwDomainError,
  );
  return snapshot.docs;
}

export function createReplicaService(database: FirestoreConnection): ReplicaService {
  function buildQuery(scope: CollectionScope, ...constraints: QueryConstraint[]): Query {
    const records = collection(database.getInstance(), scope.collection);
    return query(records, where('companyId', '==', scope.companyId), ...constraints);
  }

  return {
    subscribeToChanges: (scope, cursor, { onNext, onError }) =>
      onSnapshot(
        // The order matches the backfill's, so that both use one index.
        // Unlike a range filter, `endBefore` also matches a record whose `updatedAt` is a pending write.
        buildQuery(scope, orderBy('updatedAt', 'desc'), endBefore(Timestamp.fromMillis(cursor))),
        { includeMetadataChanges: true },
        snapshot => {
          // A change can be reported only in a `fromCache` snapshot, so those are delivered too.
          const records = snapshot
            .docChanges({ includeMetadataChanges: true })
            .filter(change => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites)
            .map(change => decodeDocument(change.doc));
          // A pending write hides the server's version of its record, so the cursor must not pass it yet.
          const { fromCache, hasPendingWrites } = snapshot.metadata;
          onNext({ records, isFromServer: !fromCache && !hasPendingWrites });
        },
        error => onError(toDomainError(error)),
      ),

    async fetchBackfillPage(scope, cursor, position) {
      const pageQuery = buildQuery(
        scope,
        where('updatedAt', '<=', Timestamp.fromMillis(cursor)),
        orderBy('updatedAt', 'desc'),
        // The records of one batch share a timestamp.
        orderBy(documentId(), 'desc'),
        ...(position ? [startAfter(new Timestamp(position.seconds, position.nanoseconds), position.id)] : []),
        limit(BACKFILL_PAGE_SIZE),
      );
      const documents = await database.writeTracker.readWithoutRejectedWrites(() =>
        fetchDocuments(pageQuery),
      );
      // The SDK leaves a record with a pending write out of the page, so a nearly full page is not the last.
      const lastDocument = documents.length > BACKFILL_PAGE_SIZE / 2 ? documents.at(-1) : undefined;
      return {
        records: documents.filter(document => !document.metadata.hasPendingWrites).map(decodeDocument),
        nextPosition: lastDocument ? getBackfillPosition(lastDocument) : null,
      };
    },

    async fetchOpenFlags(companyId) {
      const isOpenFlag = where('flagState', 'in', ['flagged', 'answered']);
      const documents = await fetchDocuments(
        buildQuery({ companyId, collection: 'transactions' }, isOpenFlag),
      );
      return documents.map(decodeDocument);
    },
  };
}
