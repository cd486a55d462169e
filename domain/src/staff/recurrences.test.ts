import { buildTodo, buildTodoRecurrence } from '../../../dev/fixtures/builders';
import { buildMutationContext, getChangedRecords } from '../../../dev/fixtures/mutationContext';
import { addCalendarDays } from '../dates';
import { applyRecurrenceStart, createDuePeriods, getPeriodDueDate, skipPastPeriods } from './recurrences';

const MONTH_END = buildTodoRecurrence({ firstDueDate: '2027-01-31', nextCreationDate: '2027-02-18' });

function listDueDates(recurrence, today) {
  return createDuePeriods(recurrence, today, 0).todos.map(todo => todo.dueDate);
}

function startRecurrence(overrides) {
  const start = {
    recurrenceId: 'recurrence-1',
    frequency: 'monthly',
    todo: buildTodo({ dueDate: '2027-01-31' }),
    today: '2027-01-09',
    ...overrides,
  };
  return getChangedRecords(
    applyRecurrenceStart(start, buildMutationContext('accountant')),
    'todoRecurrences',
  );
}

describe('getPeriodDueDate', () => {
  it.each([
    ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31']],
    ['monthly', '2027-12-30', ['2028-01-30', '2028-02-29', '2028-03-30', '2028-04-30']],
    ['quarterly', '2027-08-31', ['2027-11-30', '2028-02-29', '2028-05-31', '2028-08-31']],
    ['yearly', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
  ])('%s from %s gives %j', (frequency, firstDueDate, expectedDates) => {
    const dueDates = [1, 2, 3, 4].map(index => getPeriodDueDate({ frequency, firstDueDate }, index));

    expect(dueDates).toEqual(expectedDates);
  });
});

describe('createDuePeriods', () => {
  it('creates nothing before the creation date', () => {
    expect(listDueDates(MONTH_END, '2027-02-17')).toEqual([]);
  });

  it('creates a period on its creation date', () => {
    expect(listDueDates(MONTH_END, '2027-02-18')).toEqual(['2027-02-28']);
  });

  it('creates every period that was missed', () => {
    expect(listDueDates(MONTH_END, '2027-04-20')).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it('creates the same periods in daily runs as in one run a year later', () => {
    let recurrence = MONTH_END;
    const dueDates = [];

    for (let dayIndex = 0; dayIndex <= 365; dayIndex++) {
      const progress = createDuePeriods(recurrence, addCalendarDays('2027-01-31', dayIndex), 0);
      recurrence = progress.recurrence;
      dueDates.push(...progress.todos.map(todo => todo.dueDate));
    }

    expect(dueDates).toHaveLength(12);
    expect(dueDates).toEqual(listDueDates(MONTH_END, '2028-01-31'));
  });

  it('creates nothing for a stopped recurrence', () => {
    expect(listDueDates({ ...MONTH_END, nextCreationDate: null }, '2030-01-01')).toEqual([]);
  });
});

describe('skipPastPeriods', () => {
  it('keeps the period that is not yet due', () => {
    const { recurrence } = skipPastPeriods(MONTH_END, '2027-04-25');

    expect(listDueDates(recurrence, '2027-04-25')).toEqual(['2027-04-30']);
  });
});

describe('applyRecurrenceStart', () => {
  it.each([
    ['monthly', '2027-02-18'],
    ['quarterly', '2027-04-09'],
    ['yearly', '2028-01-01'],
  ])('schedules the second %s period for %s', (frequency, nextCreationDate) => {
    expect(startRecurrence({ frequency })).toMatchObject([{ nextPeriodIndex: 1, nextCreationDate }]);
  });

  it('skips the past periods of an old to-do', () => {
    const [recurrence] = startRecurrence({ today: '2027-06-25' });

    expect(listDueDates(recurrence, '2027-06-25')).toEqual(['2027-06-30']);
  });

  it('stops the recurrence that it replaces', () => {
    const [, previousRecurrence] = startRecurrence({ previousRecurrence: MONTH_END });

    expect(previousRecurrence).toMatchObject({ id: MONTH_END.id, nextCreationDate: null });
  });

  it('does not repeat a period that the previous recurrence created', () => {
    const previousRecurrence = createDuePeriods(MONTH_END, '2027-02-20', 0).recurrence;

    const [recurrence] = startRecurrence({ previousRecurrence, today: '2027-02-20' });

    expect(listDueDates(recurrence, '2027-03-21')).toEqual(['2027-03-31']);
  });

  it('changes nothing when it is applied again', () => {
    const todo = buildTodo({ dueDate: '2027-01-31', recurrenceId: 'recurrence-1' });

    expect(startRecurrence({ todo })).toEqual([]);
  });

  it('refuses a to-do without a due date', () => {
    expect(() => startRecurrence({ todo: buildTodo({ dueDate: null }) })).toThrow('dueDate=null');
  });
});
