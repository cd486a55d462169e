import { format } from 'date-fns/format';
import { countDaysBetween, parseCalendarDate } from '@footing/domain/dates';
import type { CalendarDate } from '@footing/domain/records/types';
import { formatCount } from './mailSections';

/** Always names the date, because a mail can be read days later. */
export function describeDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  const dateText = format(parseCalendarDate(dueDate), 'MMM d, yyyy');
  const overdueDayCount = countDaysBetween(dueDate, today);
  if (overdueDayCount > 0) {
    return `${formatCount(overdueDayCount, 'day')} overdue, due ${dateText}`;
  }
  return overdueDayCount === 0 ? `Due today, ${dateText}` : `Due ${dateText}`;
}
