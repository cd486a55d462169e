import type { Company } from '@footing/domain/companies/types';
import { requireFound } from '@footing/domain/records/requireFound';
import type { EpochMs } from '@footing/domain/records/types';
import { createDuePeriods, isRecurrenceActive, skipPastPeriods } from '@footing/domain/staff/recurrences';
import type { TodoRecurrence } from '@footing/domain/staff/types';
import { encodeRecord } from '../core/encodeRecord';
import { getDatabase } from '../core/firebase';
import { getCompanyDate } from '../core/getCompanyDate';
import { getReference, readDocument } from '../core/records';
import { replaceRecord } from '../core/replaceRecord';
import { isCurrentClient } from '../todos/isCurrentClient';

/** The new to-dos and the advanced period index are one commit, so each period is created exactly once. */
export function advanceRecurrence(recurrenceId: string, now: EpochMs): Promise<void> {
  return getDatabase().runTransaction(async transaction => {
    const storedRecurrence = await readDocument<TodoRecurrence>('todoRecurrences', recurrenceId, transaction);
    if (!storedRecurrence || !isRecurrenceActive(storedRecurrence)) {
      return;
    }
    const { companyId, fields } = storedRecurrence;
    const company = requireFound(
      await readDocument<Company>('companies', companyId, transaction),
      'companies',
      companyId,
    );
    const today = getCompanyDate(company, now);
    const { recurrence, todos } =
      company.status === 'active'
        ? createDuePeriods(storedRecurrence, today, now)
        : skipPastPeriods(storedRecurrence, today);
    if (recurrence.nextPeriodIndex === storedRecurrence.nextPeriodIndex) {
      return;
    }

    // A removed member's to-dos go to the whole company.
    const hasAssignee =
      fields.assigneeUserId !== null &&
      (await isCurrentClient(companyId, fields.assigneeUserId, transaction));
    for (const todo of todos) {
      const record = hasAssignee ? todo : { ...todo, assigneeUserId: null };
      transaction.create(getReference('todos', todo.id), encodeRecord(record));
    }
    replaceRecord(transaction, 'todoRecurrences', recurrence);
  });
}
