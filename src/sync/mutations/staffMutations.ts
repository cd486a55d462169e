import { toCalendarDate } from '@footing/domain/dates';
import type { StaffMutations } from '@footing/domain/staff/contracts';
import { applyRecurrenceStart, applyRecurrenceStop } from '@footing/domain/staff/recurrences';
import { i18n } from '../../i18n/i18n';
import type { MutationDefinitions } from './MutationDefinition';
import { getChangeOrdering, getCreationKey } from './orderingKeys';
import { sendToCallable } from './senders';

export const staffMutations: MutationDefinitions<StaffMutations> = {
  startRecurrence: {
    getOrdering({ todoId, recurrenceId }) {
      const ordering = getChangeOrdering('todos', [todoId]);
      return {
        ...ordering,
        provides: [...ordering.provides, getCreationKey('todoRecurrences', recurrenceId)],
      };
    },
    getOptimisticChanges({ todoId, ...payload }, view, context) {
      const todo = view.requireRecord('todos', todoId);
      const previousRecurrence = todo.recurrenceId
        ? view.findRecord('todoRecurrences', todo.recurrenceId)
        : undefined;
      const today = toCalendarDate(context.now);
      return applyRecurrenceStart({ ...payload, todo, previousRecurrence, today }, context);
    },
    sendToServer: sendToCallable,
    describeItem: ({ todoId, frequency }, view) => ({
      title: i18n.t(`staff:repeat.summary.${frequency}`),
      text: view.findRecord('todos', todoId)?.title ?? '',
    }),
  },

  stopRecurrence: {
    getOrdering: ({ recurrenceId }) => getChangeOrdering('todoRecurrences', [recurrenceId]),
    getOptimisticChanges: ({ recurrenceId }, view) =>
      applyRecurrenceStop(view.requireRecord('todoRecurrences', recurrenceId)),
    sendToServer: sendToCallable,
    describeItem: ({ recurrenceId }, view) => ({
      title: i18n.t('staff:repeat.stop'),
      text: view.findRecord('todoRecurrences', recurrenceId)?.fields.title ?? '',
    }),
  },
};
