import { DomainError } from '../errors';

/** Returns `record`, or throws `record-not-found`. The `context` parameter selects the user's message. */
export function requireFound<Found>(record: Found | null | undefined, collection: string, id: string): Found {
  if (record === null || record === undefined) {
    throw new DomainError('record-not-found', `collection=${collection} has no record with id=${id}`, {
      context: collection,
    });
  }
  return record;
}
