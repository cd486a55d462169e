import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { groupByKey, splitIntoChunks } from '@footing/domain/arrays';
import type { Membership } from '@footing/domain/companies/types';
import { MINUTE_MS } from '@footing/domain/dates';
import type { EpochMs } from '@footing/domain/records/types';
import { encodeFields, toTimestamp } from '../../core/encodeRecord';
import { getDatabase } from '../../core/firebase';
import { decodeQuerySnapshot, getReference, readDocument } from '../../core/records';
import type { MailRun } from '../delivery';

const DIGEST_STATES_COLLECTION = 'digestStates';

/** Lets a person who is in the app read first, and lets a write that is dated before its commit arrive. */
const DIGEST_DELAY_MS = 2 * MINUTE_MS;
/** Firestore's limit for an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;
const BATCH_SIZE = 500;

/** Stored under the user's id. */
export interface DigestState {
  id: string;
  /** The companies that have changed since their cursor. */
  queuedCompanyIds: string[];
  /** Null while no company is queued. */
  queuedAt: EpochMs | null;
  /** By company id, the time up to which activity was mailed or left out. */
  cursors?: Record<string, EpochMs>;
  nextAttemptAt?: EpochMs;
  failureCount?: number;
}

/** Activity after this time is left for a later run. */
export function getCutoffTime({ startedAt }: MailRun): EpochMs {
  return startedAt - DIGEST_DELAY_MS;
}

async function readCurrentMembers(companyIds: string[]): Promise<Membership[]> {
  const memberships = getDatabase().collection('memberships').where('removedAt', '==', null);
  const snapshots = await Promise.all(
    splitIntoChunks(companyIds, MAX_FILTER_VALUE_COUNT).map(ids =>
      memberships.where('companyId', 'in', ids).get(),
    ),
  );
  return snapshots.flatMap(snapshot => decodeQuerySnapshot<Membership>(snapshot));
}

export async function queueCompanies(companyIds: string[], run: MailRun): Promise<void> {
  const members = await readCurrentMembers(companyIds);
  for (const chunk of splitIntoChunks([...groupByKey(members, ({ userId }) => userId)], BATCH_SIZE)) {
    const batch = getDatabase().batch();
    for (const [userId, memberships] of chunk) {
      const queuedCompanyIds = FieldValue.arrayUnion(...memberships.map(({ companyId }) => companyId));
      const fields = encodeFields({ queuedCompanyIds, queuedAt: run.startedAt });
      batch.set(getReference(DIGEST_STATES_COLLECTION, userId), fields, { merge: true });
    }
    await batch.commit();
  }
}

/** Every activity leads to a recount of its company's summaries, so the recounts show which have changed. */
export async function queueChangedCompanies(run: MailRun): Promise<void> {
  const scan = await readDocument<{ id: string; cutoffAt: EpochMs }>('scheduleCursors', 'digests');
  const query = getDatabase()
    .collection('summaryRecounts')
    .where('readAt', '>', toTimestamp(scan?.cutoffAt ?? 0));
  const recounts = decodeQuerySnapshot<{ id: string; readAt: EpochMs }>(await query.get());
  if (recounts.length === 0) {
    return;
  }
  const companyIds = recounts.map(({ id }) => id);
  await queueCompanies(companyIds, run);
  // A recount is committed after its `readAt`, so the cursor stops at the latest one that this scan has seen.
  const cutoffAt = Math.min(Math.max(...recounts.map(({ readAt }) => readAt)), getCutoffTime(run));
  await getReference('scheduleCursors', 'digests').set(encodeFields({ cutoffAt }));
}

/** Leaves out the users whom a later, overlapping run has queued for its own cutoff time. */
export async function readQueuedStates({ startedAt }: MailRun): Promise<QueryDocumentSnapshot[]> {
  const states = getDatabase().collection(DIGEST_STATES_COLLECTION);
  return (await states.where('queuedAt', '<=', toTimestamp(startedAt)).get()).docs;
}
