import { createDateFormatters } from './dateFormatters';

// A date and time without an offset is local time, so these tests hold in every time zone.
const clock = { getTime: () => Date.parse('2027-01-09T12:00') };
const formatters = createDateFormatters('en-US', clock);

describe('calendar dates', () => {
  it.each([
    ['formatDate', '2027-01-05', 'Jan 5'],
    ['formatDate', '2026-12-31', 'Dec 31, 2026'],
    ['formatWeekdayDate', '2027-01-15', 'Fri, Jan 15'],
    ['formatWeekdayDate', '2026-12-31', 'Thu, Dec 31, 2026'],
    ['formatFullDate', '2027-01-04', 'Jan 4, 2027'],
    ['formatMonth', '2027-01', 'Jan 2027'],
    ['formatMonthName', '2027-01-31', 'January'],
    ['formatMonthName', '2026-12', 'December 2026'],
    ['formatDayLabel', '2027-01-09', 'Today'],
    ['formatDayLabel', '2027-01-08', 'Yesterday'],
    ['formatDayLabel', '2027-01-07', 'Thu, Jan 7'],
  ] as const)('%s writes %s as "%s"', (formatterName, date, expected) => {
    expect(formatters[formatterName](date)).toBe(expected);
  });

  it('follows the locale', () => {
    expect(createDateFormatters('en-GB', clock).formatFullDate('2027-01-04')).toBe('4 Jan 2027');
  });

  it('follows the clock past midnight', () => {
    let now = Date.parse('2027-01-09T23:59');
    const { formatDayLabel } = createDateFormatters('en-US', { getTime: () => now });

    now = Date.parse('2027-01-10T00:01');

    expect(formatDayLabel('2027-01-09')).toBe('Yesterday');
  });
});

describe('times', () => {
  it.each([
    ['formatTime', '2027-01-06T16:31', '4:31 PM'],
    ['formatDateTime', '2027-01-09T09:12', '9:12 AM'],
    ['formatDateTime', '2027-01-06T09:12', 'Jan 6, 9:12 AM'],
    ['formatConversationTime', '2027-01-09T00:00', '12:00 AM'],
    ['formatConversationTime', '2027-01-08T23:59', 'Yesterday'],
    ['formatConversationTime', '2027-01-03T09:00', 'Sun'],
    ['formatConversationTime', '2027-01-02T09:00', 'Jan 2'],
  ] as const)('%s writes %s as "%s"', (formatterName, localTime, expected) => {
    const text = formatters[formatterName](Date.parse(localTime));

    // ICU versions differ in the kind of space before AM and PM.
    expect(text.replace(/\s/g, ' ')).toBe(expected);
  });
});
