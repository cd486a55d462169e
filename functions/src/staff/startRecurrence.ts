import { DomainError } from '@footing/domain/errors';
import { applyRecurrenceStart } from '@footing/domain/staff/recurrences';
import { startRecurrenceSchema } from '@footing/domain/staff/schemas';
import { defineMutation } from '../core/defineMutation';
import { getCompanyDate } from '../core/getCompanyDate';
import { readDocument } from '../core/records';

export const startRecurrence = defineMutation(
  { schema: startRecurrenceSchema, role: 'accountant' },
  async ({ todoId, recurrenceId, frequency }, context) => {
    const { records, transaction, company, now } = context;
    // The look-up spans all companies, so that a reused id cannot overwrite another company's recurrence.
    if (await readDocument('todoRecurrences', recurrenceId, transaction)) {
      throw new DomainError('invalid-request', `recurrenceId=${recurrenceId} already exists`);
    }
    const todo = await records.requireRecord('todos', todoId);
    const previousRecurrence = todo.recurrenceId
      ? await records.findRecord('todoRecurrences', todo.recurrenceId)
      : undefined;
    const today = getCompanyDate(company, now);
    return {
      changes: applyRecurrenceStart({ recurrenceId, frequency, todo, previousRecurrence, today }, context),
    };
  },
);
