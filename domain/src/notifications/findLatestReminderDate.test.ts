import { addCalendarDays } from '../dates';
import { findLatestReminderDate } from './findLatestReminderDate';

describe('findLatestReminderDate', () => {
  it('falls 3 days before the due date, on it, and weekly after it', () => {
    const dates = Array.from({ length: 40 }, (_, index) => addCalendarDays('2028-02-10', index));

    const reminderDates = dates.filter(date => findLatestReminderDate('2028-03-01', date) === date);

    expect(reminderDates).toEqual(['2028-02-27', '2028-03-01', '2028-03-08', '2028-03-15']);
  });

  it.each([
    ['2028-02-26', null],
    ['2028-02-29', '2028-02-27'],
    ['2028-03-14', '2028-03-08'],
  ])('on %s returns %s', (today, expected) => {
    expect(findLatestReminderDate('2028-03-01', today)).toBe(expected);
  });
});
