import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';
import { splitIntoChunks } from '@footing/domain/arrays';
import { MINUTE_MS } from '@footing/domain/dates';
import type { DeliveryCounts } from '@footing/domain/notifications/contracts';
import type { EpochMs } from '@footing/domain/records/types';
import { attemptCompareAndSet, createCompareAndSetBatch, retryOnConflict } from '../core/compareAndSet';
import { encodeFields } from '../core/encodeRecord';
import { decodeSnapshot } from '../core/records';
import { sendMail } from '../mail/sendMail';
import type { MailContent, MailRecipient } from '../mail/types';

const RUN_TIMEOUT_SECONDS = 300;
/** A lease outlasts the run that holds it. */
const LEASE_DURATION_MS = RUN_TIMEOUT_SECONDS * 1000;
/** Leaves the last mails a minute, so that the timeout never falls between a mail and its record. */
const MAX_RUN_DURATION_MS = 4 * MINUTE_MS;
const CONCURRENT_MAIL_COUNT = 10;

export interface MailRun {
  startedAt: EpochMs;
  getTime: () => EpochMs;
}

/** Defines a scheduled function that sends mail. What one run leaves undone is left for the next. */
export function defineMailSchedule(
  schedule: string,
  executeRun: (run: MailRun) => Promise<DeliveryCounts>,
): ScheduleFunction {
  return onSchedule(
    { schedule, secrets: ['SMTP_URL'], memory: '512MiB', timeoutSeconds: RUN_TIMEOUT_SECONDS },
    async () =>
      logger.info('Mail run finished', await executeRun({ startedAt: Date.now(), getTime: Date.now })),
  );
}

/** `deliverMail` resolves whether it sent a mail. Its failure for one recipient affects no other. */
export async function deliverToEach<Recipient extends { id: string }>(
  recipients: Recipient[],
  { startedAt, getTime }: MailRun,
  deliverMail: (recipient: Recipient) => Promise<boolean>,
): Promise<DeliveryCounts> {
  const counts = { sentCount: 0, failedCount: 0 };

  async function attemptDelivery(recipient: Recipient): Promise<void> {
    try {
      if (await deliverMail(recipient)) {
        counts.sentCount += 1;
      }
    } catch (error) {
      counts.failedCount += 1;
      logger.error(`Delivery to userId=${recipient.id} failed`, error);
    }
  }

  for (const chunk of splitIntoChunks(recipients, CONCURRENT_MAIL_COUNT)) {
    if (getTime() - startedAt > MAX_RUN_DURATION_MS) {
      break;
    }
    await Promise.all(chunk.map(attemptDelivery));
  }
  return counts;
}

interface MailAttempt {
  /** The recipient's state, from which the mail was built. */
  snapshot: DocumentSnapshot;
  now: EpochMs;
  /** Written before sending, so that a later run retries the mail after a failure or a crash. */
  retryFields: object;
  /** Returns the fields that record the mail as sent, given the state after sending. */
  buildSentFields: (currentSnapshot: DocumentSnapshot) => object;
}

async function acquireLease({ snapshot, now, retryFields }: MailAttempt): Promise<boolean> {
  const state = decodeSnapshot<{ id: string; leaseExpiresAt?: EpochMs | null }>(snapshot);
  if ((state?.leaseExpiresAt ?? 0) > now) {
    return false;
  }
  const fields = { ...retryFields, leaseExpiresAt: now + LEASE_DURATION_MS };
  return attemptCompareAndSet(snapshot, encodeFields(fields));
}

async function recordSentMail({ snapshot, buildSentFields }: MailAttempt): Promise<void> {
  const currentSnapshot = await snapshot.ref.get();
  // Deleting an account deletes its state.
  if (currentSnapshot.exists) {
    const fields = { ...buildSentFields(currentSnapshot), leaseExpiresAt: null };
    await createCompareAndSetBatch(currentSnapshot, encodeFields(fields)).commit();
  }
}

/** Resolves false, and sends nothing, if another run holds the recipient's lease or has changed the state. */
export async function sendMailWithLease(
  recipient: MailRecipient,
  content: MailContent,
  attempt: MailAttempt,
): Promise<boolean> {
  if (!(await acquireLease(attempt))) {
    return false;
  }
  try {
    await sendMail(recipient, content);
  } catch (error) {
    await attempt.snapshot.ref.update({ leaseExpiresAt: null });
    throw error;
  }
  await retryOnConflict(() => recordSentMail(attempt));
  return true;
}
