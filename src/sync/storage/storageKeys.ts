export const SESSION_KEY = 'session';
export const PREFERENCES_KEY = 'preferences';

export const USERS_PREFIX = 'users/';

/** Also the user's directory in LocalFiles. */
export function getUserDirectory(userId: string): string {
  return `${USERS_PREFIX}${userId}`;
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

/** True for a copy of server data, which can be fetched again. False for unsent work. */
export function isServerCopyKey(key: string): boolean {
  return /^users\/[^/]+\/(account|replica)\//.test(key);
}
