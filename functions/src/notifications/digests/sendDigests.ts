import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { splitIntoChunks } from '@footing/domain/arrays';
import { HOUR_MS, MINUTE_MS } from '@footing/domain/dates';
import type { DeliveryCounts } from '@footing/domain/notifications/contracts';
import { decodeRecord } from '@footing/domain/records/decodeRecord';
import type { EpochMs } from '@footing/domain/records/types';
import type { User } from '@footing/domain/users/types';
import { attemptCompareAndSet } from '../../core/compareAndSet';
import { decodeSnapshot, readDocument } from '../../core/records';
import type { MailContent } from '../../mail/types';
import { defineMailSchedule, deliverToEach, sendMailWithLease, type MailRun } from '../delivery';
import { buildSectionBlocks, summarizeSections, type MailSection } from '../mailSections';
import { getCutoffTime, queueChangedCompanies, readQueuedStates, type DigestState } from './digestQueue';
import { readDigestSection } from './readDigestSection';

const MIN_DIGEST_INTERVAL_MS = 15 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 4 * HOUR_MS;
const CONCURRENT_COMPANY_COUNT = 10;
const EMPTY_QUEUE_FIELDS = { queuedCompanyIds: [], queuedAt: null };

async function readSections(user: User, state: DigestState, cutoffTime: EpochMs): Promise<MailSection[]> {
  const sections: (MailSection | null)[] = [];
  for (const companyIds of splitIntoChunks(state.queuedCompanyIds, CONCURRENT_COMPANY_COUNT)) {
    const reads = companyIds.map(id => readDigestSection(user, id, state.cursors?.[id] ?? 0, cutoffTime));
    sections.push(...(await Promise.all(reads)));
  }
  return sections.filter(section => section !== null);
}

function buildMail({ role }: User, sections: MailSection[]): MailContent {
  return {
    subject: `New for ${summarizeSections(sections)}`,
    heading: role === 'client' ? "Here's what's new" : 'Ready for your review',
    blocks: buildSectionBlocks(sections),
  };
}

/** Resolves whether the user of the `digestStates` document `snapshot` was mailed. */
export async function deliverDigest(snapshot: QueryDocumentSnapshot, run: MailRun): Promise<boolean> {
  const state = decodeRecord<DigestState>(snapshot.id, snapshot.data());
  const { queuedCompanyIds, cursors = {}, nextAttemptAt = 0, failureCount = 0 } = state;
  if (nextAttemptAt > run.getTime()) {
    return false;
  }
  const user = await readDocument<User>('users', state.id);
  if (!user) {
    await snapshot.ref.delete();
    return false;
  }

  const cutoffTime = getCutoffTime(run);
  const sections = await readSections(user, state, cutoffTime);
  const newCursors = queuedCompanyIds.map(id => [id, Math.max(cursors[id] ?? 0, cutoffTime)]);
  const cursorFields = { cursors: { ...cursors, ...Object.fromEntries(newCursors) }, failureCount: 0 };
  if (sections.length === 0) {
    await attemptCompareAndSet(snapshot, { ...cursorFields, ...EMPTY_QUEUE_FIELDS });
    return false;
  }
  const now = run.getTime();
  return sendMailWithLease(user, buildMail(user, sections), {
    snapshot,
    now,
    retryFields: {
      failureCount: failureCount + 1,
      nextAttemptAt: now + Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS),
    },
    buildSentFields: currentSnapshot => {
      // An overlapping run may have queued later activity while the mail was being sent.
      const isQueueUnchanged = decodeSnapshot<DigestState>(currentSnapshot)?.queuedAt === state.queuedAt;
      return {
        ...cursorFields,
        ...(isQueueUnchanged && EMPTY_QUEUE_FIELDS),
        nextAttemptAt: now + MIN_DIGEST_INTERVAL_MS,
      };
    },
  });
}

export async function runDigests(run: MailRun): Promise<DeliveryCounts> {
  await queueChangedCompanies(run);
  return deliverToEach(await readQueuedStates(run), run, snapshot => deliverDigest(snapshot, run));
}

export const sendDigests = defineMailSchedule('*/5 * * * *', runDigests);
