import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';
import { splitIntoChunks } from '@footing/domain/arrays';
import { MINUTE_MS } from '@footing/domain/dates';
import type { DeliveryCounts } from '@footing/domain/notifications/contracts';
import type { EpochMs } from '@footing/domain/records/types';
import { attemptCompareAndSet } from '../core/compareAndSet';
import { encodeFields } from '../core/encodeRecord';
import { sendMail } from '../mail/sendMail';
import type { MailContent, MailRecipient } from '../mail/types';

const RUN_TIMEOUT_SECONDS = 300;
/** Leaves the last mails a minute, so that the timeout never falls between a claim and its mail. */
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

interface MailClaim {
  /** The recipient's state, from which the mail was built. */
  snapshot: DocumentSnapshot;
  /** Records the mail as sent. */
  sentFields: object;
  /** Reverts `sentFields`, so that a later run sends the mail. */
  failedFields: object;
}

/** Records the mail before sending it. Resolves false, and sends nothing, if another run changed the state. */
export async function sendMailOnce(
  recipient: MailRecipient,
  content: MailContent,
  { snapshot, sentFields, failedFields }: MailClaim,
): Promise<boolean> {
  if (!(await attemptCompareAndSet(snapshot, encodeFields(sentFields)))) {
    return false;
  }
  try {
    await sendMail(recipient, content);
    return true;
  } catch (error) {
    await snapshot.ref.update(encodeFields(failedFields));
    throw error;
  }
}
