import { countDaysBetween, toCalendarDate } from '@footing/domain/dates';
import type { CalendarDate, EpochMs } from '@footing/domain/records/types';
import { i18n } from '../i18n/i18n';
import type { Clock } from '../platform/device';
import { memoizeByKey } from './memoizeByKey';

// A calendar date is parsed and formatted in UTC, so it shows as the same day in every time zone.
const FORMAT_OPTIONS = {
  date: { month: 'short', day: 'numeric', timeZone: 'UTC' },
  dateWithYear: { month: 'short', day: 'numeric', year: 'numeric', timeZone: 'UTC' },
  weekday: { weekday: 'short', timeZone: 'UTC' },
  weekdayDate: { weekday: 'short', month: 'short', day: 'numeric', timeZone: 'UTC' },
  weekdayDateWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric', timeZone: 'UTC' },
  month: { month: 'short', year: 'numeric', timeZone: 'UTC' },
  monthName: { month: 'long', timeZone: 'UTC' },
  monthNameWithYear: { month: 'long', year: 'numeric', timeZone: 'UTC' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

export interface DateFormatters {
  /** "Jan 5", with the year when it is not this year. */
  formatDate(date: CalendarDate): string;
  /** "Fri, Jan 15", with the year when it is not this year. */
  formatWeekdayDate(date: CalendarDate): string;
  /** "Jan 4" */
  formatMonthDay(date: CalendarDate): string;
  /** "Jan 4, 2027" */
  formatFullDate(date: CalendarDate): string;
  /** "Jan 2027". `month` is `YYYY-MM` or a calendar date. */
  formatMonth(month: string): string;
  /** "January", with the year when it is not this year. `month` is `YYYY-MM` or a calendar date. */
  formatMonthName(month: string): string;
  /** "Today", "Yesterday" or "Thu, Jan 7". */
  formatDayLabel(date: CalendarDate): string;
  /** "9:12 AM" */
  formatTime(time: EpochMs): string;
  /** "9:12 AM" today, otherwise "Jan 6, 9:12 AM". */
  formatDateTime(time: EpochMs): string;
  /** "9:41 AM" today, "Yesterday", "Thu" within the last week, otherwise "Jan 4". */
  formatConversationTime(time: EpochMs): string;
}

export function createDateFormatters(locale: string, clock: Clock): DateFormatters {
  const getFormat = memoizeByKey((name: FormatName) => new Intl.DateTimeFormat(locale, FORMAT_OPTIONS[name]));

  function isInCurrentYear(date: string): boolean {
    return date.startsWith(String(new Date(clock.getTime()).getFullYear()));
  }

  function countDaysSince(date: CalendarDate): number {
    return countDaysBetween(date, toCalendarDate(clock.getTime()));
  }

  function applyFormat(name: FormatName, date: CalendarDate): string {
    return getFormat(name).format(new Date(`${date}T00:00:00Z`));
  }

  function formatDate(date: CalendarDate): string {
    return applyFormat(isInCurrentYear(date) ? 'date' : 'dateWithYear', date);
  }

  function formatWeekdayDate(date: CalendarDate): string {
    return applyFormat(isInCurrentYear(date) ? 'weekdayDate' : 'weekdayDateWithYear', date);
  }

  function formatTime(time: EpochMs): string {
    return getFormat('time').format(time);
  }

  return {
    formatDate,
    formatWeekdayDate,
    formatTime,
    formatMonthDay: date => applyFormat('date', date),
    formatFullDate: date => applyFormat('dateWithYear', date),
    formatMonth: month => applyFormat('month', getMonthStart(month)),
    formatMonthName: month =>
      applyFormat(isInCurrentYear(month) ? 'monthName' : 'monthNameWithYear', getMonthStart(month)),
    formatDayLabel(date) {
      const dayCount = countDaysSince(date);
      if (dayCount === 0) {
        return i18n.t('today');
      }
      return dayCount === 1 ? i18n.t('yesterday') : formatWeekdayDate(date);
    },
    formatDateTime(time) {
      const date = toCalendarDate(time);
      return countDaysSince(date) === 0
        ? formatTime(time)
        : i18n.t('dateTime', { date: formatDate(date), time: formatTime(time) });
    },
    formatConversationTime(time) {
      const date = toCalendarDate(time);
      const dayCount = countDaysSince(date);
      if (dayCount === 0) {
        return formatTime(time);
      }
      if (dayCount === 1) {
        return i18n.t('yesterday');
      }
      return dayCount > 1 && dayCount < 7 ? applyFormat('weekday', date) : formatDate(date);
    },
  };
}

function getMonthStart(month: string): CalendarDate {
  return `${month.slice(0, 7)}-01`;
}
