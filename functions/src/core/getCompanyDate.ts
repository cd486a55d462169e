import type { Company } from '@footing/domain/companies/types';
import type { CalendarDate, EpochMs } from '@footing/domain/records/types';

const FORMAT_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: 'numeric',
  hourCycle: 'h23',
};

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getTimeParts(timeZone: string, time: EpochMs): Record<string, string> {
  const formatter =
    formattersByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS, timeZone });
  formattersByTimeZone.set(timeZone, formatter);
  return Object.fromEntries(formatter.formatToParts(time).map(({ type, value }) => [type, value]));
}

/** Returns the calendar day of `time` in the company's time zone. */
export function getCompanyDate({ timeZone }: Pick<Company, 'timeZone'>, time: EpochMs): CalendarDate {
  const { year, month, day } = getTimeParts(timeZone, time);
  return `${year}-${month}-${day}`;
}

/** Returns the hour of `time` in the company's time zone, from 0 to 23. */
export function getCompanyHour({ timeZone }: Pick<Company, 'timeZone'>, time: EpochMs): number {
  return Number(getTimeParts(timeZone, time).hour);
}
