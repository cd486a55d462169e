import { addMonths } from 'date-fns/addMonths';
import { addCalendarDays, parseCalendarDate, toCalendarDate } from '../dates';
import { DomainError } from '../errors';
import type { MutationContext } from '../mutations';
import type { RecordChange } from '../records/collections';
import type { CalendarDate, EpochMs } from '../records/types';
import { createTodo } from '../todos/todoChanges';
import type { Todo } from '../todos/types';
import type { StaffMutations } from './contracts';
import type { Frequency, TodoRecurrence } from './types';

export const FREQUENCIES: readonly Frequency[] = ['monthly', 'quarterly', 'yearly'];

const MONTHS_PER_PERIOD: Record<Frequency, number> = { monthly: 1, quarterly: 3, yearly: 12 };

/** How many days before its due date a period's to-do is created. */
export const LEAD_DAY_COUNTS: Record<Frequency, number> = { monthly: 10, quarterly: 21, yearly: 30 };

type Schedule = Pick<TodoRecurrence, 'firstDueDate' | 'frequency'>;
type NextPeriod = Pick<TodoRecurrence, 'nextPeriodIndex' | 'nextCreationDate'>;

/** In a month without the day of `firstDueDate`, the due date is that month's last day. */
export function getPeriodDueDate({ firstDueDate, frequency }: Schedule, periodIndex: number): CalendarDate {
  return toCalendarDate(
    addMonths(parseCalendarDate(firstDueDate), periodIndex * MONTHS_PER_PERIOD[frequency]),
  );
}

function describeNextPeriod(schedule: Schedule, nextPeriodIndex: number): NextPeriod {
  const dueDate = getPeriodDueDate(schedule, nextPeriodIndex);
  return {
    nextPeriodIndex,
    nextCreationDate: addCalendarDays(dueDate, -LEAD_DAY_COUNTS[schedule.frequency]),
  };
}

/** Returns the first period from `startIndex` on that is not due before `minimumDueDate`. */
function findNextPeriod(schedule: Schedule, startIndex: number, minimumDueDate: CalendarDate): NextPeriod {
  let periodIndex = startIndex;
  while (parseCalendarDate(getPeriodDueDate(schedule, periodIndex)) < parseCalendarDate(minimumDueDate)) {
    periodIndex += 1;
  }
  return describeNextPeriod(schedule, periodIndex);
}

export function isRecurrenceActive(recurrence: TodoRecurrence): boolean {
  return recurrence.nextCreationDate !== null;
}

export function applyRecurrenceStop(recurrence: TodoRecurrence): RecordChange[] {
  return [{ collection: 'todoRecurrences', record: { ...recurrence, nextCreationDate: null } }];
}

interface RecurrenceStart extends Omit<StaffMutations['startRecurrence'], 'todoId'> {
  todo: Todo;
  /** The recurrence that `todo` belongs to so far. */
  previousRecurrence: TodoRecurrence | undefined;
  today: CalendarDate;
}

/** A new recurrence skips the periods that are already past, or that the previous one has covered. */
function getMinimumDueDate({ previousRecurrence, today }: RecurrenceStart): CalendarDate {
  if (!previousRecurrence) {
    return today;
  }
  const lastDueDate = getPeriodDueDate(previousRecurrence, previousRecurrence.nextPeriodIndex - 1);
  return lastDueDate < today ? today : addCalendarDays(lastDueDate, 1);
}

export function applyRecurrenceStart(
  start: RecurrenceStart,
  { companyId, actor, now }: MutationContext,
): RecordChange[] {
  const { recurrenceId, frequency, todo, previousRecurrence } = start;
  const { title, description, nextStep, assigneeUserId, dueDate } = todo;
  if (dueDate === null) {
    throw new DomainError('recurrence-due-date-required', `todoId=${todo.id} has dueDate=null`);
  }
  if (todo.recurrenceId === recurrenceId) {
    return [];
  }
  const schedule = { frequency, firstDueDate: dueDate };
  const recurrence: TodoRecurrence = {
    id: recurrenceId,
    companyId,
    ...schedule,
    ...findNextPeriod(schedule, 1, getMinimumDueDate(start)),
    fields: { title, description, nextStep, assigneeUserId },
    createdBy: actor.userId,
    createdAt: now,
    updatedAt: now,
  };
  return [
    { collection: 'todoRecurrences', record: recurrence },
    { collection: 'todos', record: { ...todo, recurrenceId } },
    ...(previousRecurrence ? applyRecurrenceStop(previousRecurrence) : []),
  ];
}

export interface RecurrenceProgress {
  recurrence: TodoRecurrence;
  todos: Todo[];
}

/** Returns a to-do for every period whose creation date has come, and the recurrence advanced past them. */
export function createDuePeriods(
  storedRecurrence: TodoRecurrence,
  today: CalendarDate,
  now: EpochMs,
): RecurrenceProgress {
  const { id: recurrenceId, companyId, createdBy: userId } = storedRecurrence;
  const todos: Todo[] = [];
  let recurrence = storedRecurrence;
  while (recurrence.nextCreationDate !== null && recurrence.nextCreationDate <= today) {
    const periodIndex = recurrence.nextPeriodIndex;
    const fields = { ...recurrence.fields, dueDate: getPeriodDueDate(recurrence, periodIndex) };
    const todo = createTodo({ todoId: `${recurrenceId}_${periodIndex}`, fields }, { companyId, userId, now });
    todos.push({ ...todo, recurrenceId });
    recurrence = { ...recurrence, ...describeNextPeriod(recurrence, periodIndex + 1) };
  }
  return { recurrence, todos };
}

/** For an inactive company: drops the periods that are past due, so that reactivation creates no backlog. */
export function skipPastPeriods(recurrence: TodoRecurrence, today: CalendarDate): RecurrenceProgress {
  return {
    recurrence: { ...recurrence, ...findNextPeriod(recurrence, recurrence.nextPeriodIndex, today) },
    todos: [],
  };
}
