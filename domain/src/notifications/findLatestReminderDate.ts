import { addCalendarDays, countDaysBetween } from '../dates';
import type { CalendarDate } from '../records/types';

const ADVANCE_DAY_COUNT = 3;
const REPEAT_DAY_COUNT = 7;

/** Reminders fall 3 days before `dueDate`, on it, and weekly after it. Returns the last one up to `today`. */
export function findLatestReminderDate(dueDate: CalendarDate, today: CalendarDate): CalendarDate | null {
  const overdueDayCount = countDaysBetween(dueDate, today);
  if (overdueDayCount >= 0) {
    return addCalendarDays(today, -(overdueDayCount % REPEAT_DAY_COUNT));
  }
  return overdueDayCount >= -ADVANCE_DAY_COUNT ? addCalendarDays(dueDate, -ADVANCE_DAY_COUNT) : null;
}
