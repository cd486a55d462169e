import { applyRecurrenceStart } from '@footing/domain/staff/recurrences';
import type { Frequency } from '@footing/domain/staff/types';
import type { Todo } from '@footing/domain/todos/types';
import { generateId } from '../fixtures/builders';
import { buildMutationContext, getChangedRecords } from '../fixtures/mutationContext';
import type { CompanySeed } from './CompanySeed';
import { getRelativeDate } from './relativeDates';

/** Makes `todo` the first period of a recurrence. */
export function addRecurrence(seed: CompanySeed, todo: Todo, frequency: Frequency): void {
  const recurrenceId = generateId();
  const context = buildMutationContext('accountant', todo.createdAt);
  const changes = applyRecurrenceStart(
    { recurrenceId, frequency, todo, previousRecurrence: undefined, today: getRelativeDate(0) },
    { ...context, companyId: seed.company.id, actor: { ...context.actor, userId: seed.accountant.id } },
  );
  seed.todoRecurrences.push(...getChangedRecords(changes, 'todoRecurrences'));
  todo.recurrenceId = recurrenceId;
}
