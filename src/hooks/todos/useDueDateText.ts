import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@footing/domain/records/types';
import type { Todo } from '@footing/domain/todos/types';
import { useFormatters } from '../useFormatters';

export function useDueDateText({ dueDate }: Todo, today: CalendarDate): string {
  const { t } = useTranslation('todos');
  const { formatDate, formatWeekdayDate } = useFormatters();

  if (dueDate === null) {
    return t('noDueDate');
  }
  if (dueDate === today) {
    return t('dueToday');
  }
  return dueDate < today
    ? t('wasDue', { date: formatDate(dueDate) })
    : t('due', { date: formatWeekdayDate(dueDate) });
}
