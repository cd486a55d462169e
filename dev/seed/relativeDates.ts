import { addCalendarDays, DAY_MS, HOUR_MS, toCalendarDate } from '@footing/domain/dates';
import type { CalendarDate, EpochMs } from '@footing/domain/records/types';
import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';

/** `dayOffset` is negative for the past. */
export function getRelativeDate(dayOffset: number): CalendarDate {
  return addCalendarDays(toCalendarDate(Date.now()), dayOffset);
}

export function getPastTime(daysAgo: number, hoursAgo = 0): EpochMs {
  return Math.round(Date.now() - daysAgo * DAY_MS - hoursAgo * HOUR_MS);
}

export function getMonthName(monthsAgo: number): string {
  return format(subMonths(Date.now(), monthsAgo), 'MMMM');
}

export function getPreviousYear(): number {
  return new Date().getFullYear() - 1;
}
