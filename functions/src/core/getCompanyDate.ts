import type { Company } from '@footing/domain/companies/types';
import type { CalendarDate, EpochMs } from '@footing/domain/records/types';

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the calendar day of `time` in the company's time zone. */
export function getCompanyDate({ timeZone }: Pick<Company, 'timeZone'>, time: EpochMs): CalendarDate {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formattersByTimeZone.set(timeZone, formatter);
  const parts = Object.fromEntries(formatter.formatToParts(time).map(({ type, value }) => [type, value]));
  return `${parts.year}-${parts.month}-${parts.day}`;
}
