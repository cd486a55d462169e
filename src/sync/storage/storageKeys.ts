import type { CollectionName } from '@footing/domain/records/collections';

export const SESSION_KEY = 'session';
export const PREFERENCES_KEY = 'preferences';

/** Also the user's directory in LocalFiles. */
export function getUserDirectory(userId: string): string {
  return `users/${userId}`;
}

export function getOutboxPrefix(userId: string): string {
  return `${getUserDirectory(userId)}/outbox/`;
}

export function getDraftsPrefix(userId: string): string {
  return `${getUserDirectory(userId)}/drafts/`;
}

export function getAccountPrefix(userId: string): string {
  return `${getUserDirectory(userId)}/account/`;
}

export function getReplicasPrefix(userId: string): string {
  return `${getUserDirectory(userId)}/replica/`;
}

export function getReplicaPrefix(userId: string, companyId: string): string {
  return `${getReplicasPrefix(userId)}${companyId}/`;
}

export function getCollectionPrefix(userId: string, companyId: string, collection: CollectionName): string {
  return `${getReplicaPrefix(userId, companyId)}${collection}/`;
}
