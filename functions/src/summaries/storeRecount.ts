import { isDeepStrictEqual } from 'node:util';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import type { CompanySummary, Membership } from '@footing/domain/companies/types';
import { encodeRecord } from '../core/encodeRecord';
import { getDatabase } from '../core/firebase';
import { decodeQuerySnapshot, getReference, queryCompanyRecords } from '../core/records';
import type { Recount, RecountedSummary } from './recountCompany';

// The latest read time is kept apart from the summaries, so that an unchanged summary fires no listener.
const RECOUNTS_COLLECTION = 'summaryRecounts';

/** Returns whether the stored summaries reflect every write that was committed up to `time`. */
export async function hasRecountSince(
  companyId: string,
  time: Timestamp,
  transaction?: Transaction,
): Promise<boolean> {
  const reference = getReference(RECOUNTS_COLLECTION, companyId);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const readAt: Timestamp | undefined = snapshot.get('readAt');
  return readAt !== undefined && readAt >= time;
}

function isUnchanged(summary: RecountedSummary, storedSummaries: CompanySummary[]): boolean {
  return storedSummaries.some(stored =>
    isDeepStrictEqual(stored, { ...summary, updatedAt: stored.updatedAt }),
  );
}

/** Writes the summaries that changed, unless a later recount is already stored. */
export function storeRecount(companyId: string, { readTime, summaries }: Recount): Promise<void> {
  return getDatabase().runTransaction(async transaction => {
    if (await hasRecountSince(companyId, readTime, transaction)) {
      return;
    }
    // The memberships are read again under a lock, because a member can be removed after readTime.
    const [membershipSnapshot, summarySnapshot] = await Promise.all([
      transaction.get(queryCompanyRecords('memberships', companyId)),
      transaction.get(getDatabase().collection('companySummaries').where('companyId', '==', companyId)),
    ]);
    const currentMembershipIds = decodeQuerySnapshot<Membership>(membershipSnapshot)
      .filter(membership => membership.removedAt === null)
      .map(membership => membership.id);
    const storedSummaries = decodeQuerySnapshot<CompanySummary>(summarySnapshot);

    for (const summary of summaries) {
      if (currentMembershipIds.includes(summary.id) && !isUnchanged(summary, storedSummaries)) {
        transaction.set(getReference('companySummaries', summary.id), encodeRecord(summary));
      }
    }
    for (const { id } of storedSummaries) {
      if (!currentMembershipIds.includes(id)) {
        transaction.delete(getReference('companySummaries', id));
      }
    }
    transaction.set(getReference(RECOUNTS_COLLECTION, companyId), { readAt: readTime });
  });
}
