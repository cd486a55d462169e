import type { DocumentReference } from 'firebase-admin/firestore';
import { getMemberName } from '@footing/domain/companies/membership';
import { MINUTE_MS } from '@footing/domain/dates';
import { DomainError } from '@footing/domain/errors';
import { remindClientSchema } from '@footing/domain/notifications/schemas';
import type { EpochMs } from '@footing/domain/records/types';
import { requireMembership } from '../../core/authorization';
import { attemptCompareAndSet } from '../../core/compareAndSet';
import { defineCallable } from '../../core/defineCallable';
import { encodeFields, encodeRecord } from '../../core/encodeRecord';
import { getCompanyDate } from '../../core/getCompanyDate';
import { decodeSnapshot, getReference } from '../../core/records';
import { sendMail } from '../../mail/sendMail';
import { recomputeCompanySummaries } from '../../summaries/recomputeCompanySummaries';
import { buildClientReminders } from './buildClientReminders';

/** Longer than the callable's timeout, so a call has set `lastRemindedAt` or ended before its lease does. */
const LEASE_DURATION_MS = 2 * MINUTE_MS;

async function acquireLease(companyId: string, now: EpochMs): Promise<DocumentReference> {
  const snapshot = await getReference('reminderLeases', companyId).get();
  const lease = decodeSnapshot<{ id: string; expiresAt: EpochMs }>(snapshot);
  const isHeld = lease !== null && lease.expiresAt > now;
  if (
    isHeld ||
    !(await attemptCompareAndSet(snapshot, encodeFields({ expiresAt: now + LEASE_DURATION_MS })))
  ) {
    throw new DomainError('reminder-in-progress', `Another call holds the lease of companyId=${companyId}`);
  }
  return snapshot.ref;
}

export const remindClient = defineCallable<'remindClient'>(
  { schema: remindClientSchema, options: { secrets: ['SMTP_URL'] } },
  async ({ companyId }, userId) => {
    const { company, membership } = await requireMembership({
      companyId,
      userId,
      role: 'accountant',
      access: 'write',
    });
    const now = Date.now();
    const today = getCompanyDate(company, now);
    if (company.lastRemindedAt !== null && getCompanyDate(company, company.lastRemindedAt) === today) {
      throw new DomainError('reminder-already-sent', `companyId=${companyId} was reminded on date=${today}`);
    }
    const reminders = await buildClientReminders(company, getMemberName(membership), today);

    const lease = await acquireLease(companyId, now);
    const results = await Promise.allSettled(
      reminders.map(({ recipient, content }) => sendMail(recipient, content)),
    );
    const failures = results.filter(result => result.status === 'rejected');
    if (failures.length === results.length) {
      await lease.delete();
      throw failures[0]?.reason;
    }
    const companyChanges = { id: companyId, lastRemindedAt: now };
    await getReference('companies', companyId).update(encodeRecord(companyChanges));
    await recomputeCompanySummaries(companyId);
    return { sentCount: results.length - failures.length, failedCount: failures.length };
  },
);
