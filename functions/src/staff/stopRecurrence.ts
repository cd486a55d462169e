import { applyRecurrenceStop } from '@footing/domain/staff/recurrences';
import { stopRecurrenceSchema } from '@footing/domain/staff/schemas';
import { defineMutation } from '../core/defineMutation';

export const stopRecurrence = defineMutation(
  { schema: stopRecurrenceSchema, role: 'accountant' },
  async ({ recurrenceId }, { records }) => ({
    changes: applyRecurrenceStop(await records.requireRecord('todoRecurrences', recurrenceId)),
  }),
);
