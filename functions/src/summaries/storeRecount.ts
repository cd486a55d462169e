import { isDeepStrictEqual } from 'node:util';
import type { DocumentSnapshot, QuerySnapshot, Timestamp, WriteBatch } from 'firebase-admin/firestore';
import type { CompanySummary } from '@footing/domain/companies/types';
import { createCompareAndSetBatch, retryOnConflict } from '../core/compareAndSet';
import { encodeRecord } from '../core/encodeRecord';
import { getDatabase } from '../core/firebase';
import { decodeQuerySnapshot, getReference, queryCompanyRecords } from '../core/records';
import type { Recount, RecountedSummary } from './recountCompany';
import type { FlagCounts, FlagRecount } from './recountFlags';

/** Kept apart from the summaries, so that an unchanged summary fires no listener. */
interface LatestRecount {
  /** The read time of the latest recount of either kind. */
  readAt: Timestamp;
  /** The read time of the latest recount of every field. */
  fullReadAt: Timestamp;
  /** The result of the latest recount of the flags alone. */
  flagCounts: FlagCounts;
}

function readLatestRecount(companyId: string): Promise<DocumentSnapshot> {
  return getReference('summaryRecounts', companyId).get();
}

function readSummaries(companyId: string): Promise<QuerySnapshot> {
  return getDatabase().collection('companySummaries').where('companyId', '==', companyId).get();
}

function coversTime(storedReadTime: Timestamp | undefined, time: Timestamp): boolean {
  return storedReadTime !== undefined && storedReadTime >= time;
}

/** Returns whether the stored summaries reflect every write that was committed up to `time`. */
export async function hasRecountSince(companyId: string, time: Timestamp): Promise<boolean> {
  return coversTime((await readLatestRecount(companyId)).get('fullReadAt'), time);
}

/** Either write fails the batch if the member is removed before the commit. */
function addSummaryWrite(
  batch: WriteBatch,
  summary: RecountedSummary,
  storedSummary: CompanySummary | undefined,
  membership: DocumentSnapshot,
): void {
  const reference = getReference('companySummaries', summary.id);
  if (!storedSummary) {
    // This update changes no value. It only carries the precondition.
    batch.update(membership.ref, { removedAt: null }, { lastUpdateTime: membership.updateTime });
    batch.create(reference, encodeRecord(summary));
  } else if (!isDeepStrictEqual(storedSummary, { ...summary, updatedAt: storedSummary.updatedAt })) {
    // A removal deletes the summary, and an update requires that it exists.
    batch.update(reference, encodeRecord(summary));
  }
}

/** Writes the summaries that changed, unless a later recount is already stored. */
export function storeRecount(companyId: string, { readTime, summaries }: Recount): Promise<void> {
  return retryOnConflict(async () => {
    // Read first, so that the batch fails if another recount is stored during the reads below.
    const latestRecount = await readLatestRecount(companyId);
    const { readAt, fullReadAt, flagCounts }: Partial<LatestRecount> = latestRecount.data() ?? {};
    if (coversTime(fullReadAt, readTime)) {
      return;
    }
    // The memberships are read again, because a member can be removed after readTime.
    const [{ docs: memberships }, summarySnapshot] = await Promise.all([
      queryCompanyRecords('memberships', companyId).where('removedAt', '==', null).get(),
      readSummaries(companyId),
    ]);
    const storedSummaries = decodeQuerySnapshot<CompanySummary>(summarySnapshot);

    const hasNewerFlagCounts = coversTime(readAt, readTime);
    const batch = createCompareAndSetBatch(latestRecount, {
      readAt: hasNewerFlagCounts ? readAt : readTime,
      fullReadAt: readTime,
    });
    for (const summary of summaries) {
      const membership = memberships.find(({ id }) => id === summary.id);
      const storedSummary = storedSummaries.find(({ id }) => id === summary.id);
      if (membership) {
        const newSummary = hasNewerFlagCounts ? { ...summary, ...flagCounts } : summary;
        addSummaryWrite(batch, newSummary, storedSummary, membership);
      }
    }
    for (const { id, ref } of summarySnapshot.docs) {
      if (!memberships.some(membership => membership.id === id)) {
        batch.delete(ref);
      }
    }
    await batch.commit();
  });
}

/** Writes `flagCounts` to the summaries that have others, unless a later recount is already stored. */
export function storeFlagRecount(companyId: string, { readTime, flagCounts }: FlagRecount): Promise<void> {
  return retryOnConflict(async () => {
    const latestRecount = await readLatestRecount(companyId);
    if (coversTime(latestRecount.get('readAt'), readTime)) {
      return;
    }
    const storedSummaries = decodeQuerySnapshot<CompanySummary>(await readSummaries(companyId));

    const batch = createCompareAndSetBatch(latestRecount, { readAt: readTime, flagCounts });
    for (const summary of storedSummaries) {
      if (!isDeepStrictEqual(summary, { ...summary, ...flagCounts })) {
        batch.update(
          getReference('companySummaries', summary.id),
          encodeRecord({ id: summary.id, ...flagCounts }),
        );
      }
    }
    await batch.commit();
  });
}
