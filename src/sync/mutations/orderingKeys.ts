import type { CollectionName } from '@footing/domain/records/collections';
import type { MutationOrdering } from './MutationDefinition';

/** Provided by every item that creates or changes the record. */
export function getRecordKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}

/** Provided by the item that creates the record. */
export function getCreationKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}/creation`;
}

/** Provided by each comment of a to-do, or each message of a company. */
export function getThreadKey(todoOrCompanyId: string): string {
  return `threads/${todoOrCompanyId}`;
}

/** Provided by each upload of a file that is attached to the to-do. "Mark as submitted" requires it. */
export function getTodoUploadsKey(todoId: string): string {
  return `todos/${todoId}/uploads`;
}

/** The keys that the creation of a record provides. */
export function getNewRecordKeys(collection: CollectionName, id: string): string[] {
  return [getRecordKey(collection, id), getCreationKey(collection, id)];
}

/** A change needs its records to exist, and waits for the previous changes to them. */
export function getChangeOrdering(collection: CollectionName, ids: string[]): Required<MutationOrdering> {
  const recordKeys = ids.map(id => getRecordKey(collection, id));
  return {
    provides: recordKeys,
    follows: recordKeys,
    requires: ids.map(id => getCreationKey(collection, id)),
    buildsOn: [],
  };
}

/**
 * A transition carries the version that the queued transitions before it would produce. If one of those is
 * stale, another user's transition has produced that same version, and the server could not tell.
 */
export function getTransitionOrdering(collection: CollectionName, ids: string[]): Required<MutationOrdering> {
  const ordering = getChangeOrdering(collection, ids);
  const versionKeys = ids.map(id => `${collection}/${id}/version`);
  return { ...ordering, provides: [...ordering.provides, ...versionKeys], buildsOn: versionKeys };
}
