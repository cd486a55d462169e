import { collection, doc, query, where, type Query, type QueryConstraint } from 'firebase/firestore';
import type { AdminService } from './Backend';
import type { FirestoreConnection } from './FirestoreConnection';
import { subscribeToDocument, subscribeToQuery } from './subscriptions';

// The queries have only equality filters, so they need no composite index.
export function createAdminService(database: FirestoreConnection): AdminService {
  function buildQuery(collectionName: string, ...constraints: QueryConstraint[]): Query {
    return query(collection(database.getInstance(), collectionName), ...constraints);
  }

  function buildCurrentMembershipsQuery(filter: QueryConstraint): Query {
    return buildQuery('memberships', filter, where('removedAt', '==', null));
  }

  return {
    subscribeToCompanies: observer => subscribeToQuery(buildQuery('companies'), observer),
    subscribeToCompany: (companyId, observer) =>
      subscribeToDocument(doc(database.getInstance(), 'companies', companyId), observer),
    subscribeToMembers: (companyId, observer) =>
      subscribeToQuery(buildCurrentMembershipsQuery(where('companyId', '==', companyId)), observer),
    subscribeToClassifications: (companyId, collectionName, observer) =>
      subscribeToQuery(buildQuery(collectionName, where('companyId', '==', companyId)), observer),
    subscribeToStaff: observer =>
      subscribeToQuery(buildQuery('users', where('role', 'in', ['accountant', 'admin'])), observer),
    subscribeToStaffMemberships: observer =>
      subscribeToQuery(buildCurrentMembershipsQuery(where('role', '==', 'accountant')), observer),
  };
}
