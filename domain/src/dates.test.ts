import { execFileSync } from 'node:child_process';
import { addCalendarDays, countDaysBetween, isCalendarDate } from './dates';

// Jest's `process.env` is a copy, so only a child process can run in another time zone.
function evaluateInTimeZone(timeZone, expression) {
  const script = `const dates = require(${JSON.stringify(require.resolve('./dates'))}); process.stdout.write(${expression})`;
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
}

describe('calendar dates', () => {
  it.each([
    ['UTC−8', 'America/Los_Angeles'],
    ['UTC+14', 'Pacific/Kiritimati'],
  ])('stores and shows the picked day under %s', (_offset, timeZone) => {
    const storedDate = 'dates.toCalendarDate(new Date(2027, 0, 15, 23, 30))';

    const shownDate = evaluateInTimeZone(
      timeZone,
      `dates.parseCalendarDate(${storedDate}).toLocaleDateString('en-US')`,
    );

    expect(shownDate).toBe('1/15/2027');
  });

  it.each(['2027-02-30', '2027-1-5', '2027-01-05T00:00', ''])('rejects %p', text => {
    expect(isCalendarDate(text)).toBe(false);
  });

  it('adds days across a leap day', () => {
    expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts backward days as negative', () => {
    expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
  });
});
