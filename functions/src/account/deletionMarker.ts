import type { DocumentReference } from 'firebase-admin/firestore';
import { getReference } from '../core/records';

/** Exists only if the user deleted their account. A `users` document can also be missing after a restore. */
export function getDeletionMarker(userId: string): DocumentReference {
  return getReference('accountDeletions', userId);
}
