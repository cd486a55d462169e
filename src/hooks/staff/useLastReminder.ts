import { useTranslation } from 'react-i18next';
import type { CompanySummary } from '@footing/domain/companies/types';
import { addCalendarDays, toCalendarDate } from '@footing/domain/dates';
import type { CalendarDate } from '@footing/domain/records/types';
import { useFormatters } from '../useFormatters';

interface LastReminder {
  /** Undefined if the client was never reminded. */
  reminderText: string | undefined;
  wasRemindedToday: boolean;
}

export function useLastReminder({ lastRemindedAt }: CompanySummary, today: CalendarDate): LastReminder {
  const { t } = useTranslation('staff');
  const { formatDate } = useFormatters();
  if (lastRemindedAt === null) {
    return { reminderText: undefined, wasRemindedToday: false };
  }
  const date = toCalendarDate(lastRemindedAt);
  if (date >= today) {
    return { reminderText: t('reminder.sentToday'), wasRemindedToday: true };
  }
  const reminderText =
    date === addCalendarDays(today, -1)
      ? t('reminder.sentYesterday')
      : t('reminder.sentOn', { date: formatDate(date) });
  return { reminderText, wasRemindedToday: false };
}
