import { format } from 'date-fns/format';
import fc from 'fast-check';
import { toCalendarDate } from '@footing/domain/dates';
import { parseDate } from './parseDate';

describe('parseDate', () => {
  it.each([
    '2026-03-04',
    '2026/3/4',
    '2026. 03. 04.',
    '20260304',
    '2026-03-04T23:59:59-08:00',
    '2026-03-04 23:59:59 UTC',
    '4 Mar 2026',
    '04-MAR-26',
    '04Mar2026',
    'March 4th, 2026',
    'Wed, 4 Mar 2026 11:30 PM',
    '4. März 2026',
    '4 de marzo de 2026',
    '2026年3月4日',
    '46085',
    46085.99,
  ])('reads %p as March 4 in every order', cell => {
    expect(new Set(Object.values(parseDate(cell)))).toEqual(new Set(['2026-03-04']));
  });

  it('returns each reading of an ambiguous date', () => {
    expect(parseDate('03/04/2026')).toEqual({
      'month-first': '2026-03-04',
      'day-first': '2026-04-03',
      'year-first': null,
    });
  });

  it.each([
    '',
    'Total',
    '2026-02-30',
    '13/13/2026',
    '1/2/202',
    '12.50',
    '1234',
    'Opening balance 4 Mar 2026',
  ])('returns null for %p', cell => {
    expect(parseDate(cell)).toBeNull();
  });

  it.each([
    ['MM/dd/yyyy', 'month-first'],
    ['M/d/yy', 'month-first'],
    ['MM-dd-yyyy HH:mm:ss', 'month-first'],
    ['dd.MM.yyyy', 'day-first'],
    ['d/M/yy', 'day-first'],
    ['yy-MM-dd', 'year-first'],
    ['yyyyMMddHHmmss', 'day-first'],
    ['d MMM yyyy', 'month-first'],
    ['EEEE, MMMM do, yyyy', 'day-first'],
  ])('round-trips dates formatted as %s', (pattern, order) => {
    const dates = fc.date({ min: new Date(1970, 0, 1), max: new Date(2068, 11, 31), noInvalidDate: true });

    fc.assert(
      fc.property(dates, date => {
        expect(parseDate(format(date, pattern))[order]).toBe(toCalendarDate(date));
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});
