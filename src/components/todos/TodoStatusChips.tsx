import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@footing/domain/records/types';
import { isOverdue } from '@footing/domain/todos/todoStatus';
import type { Todo, TodoStatus } from '@footing/domain/todos/types';
import type { Tone } from '../../theme/theme';
import { StatusChip } from '../common/StatusChip';

export const TODO_STATUS_TONES: Record<TodoStatus, Tone> = {
  requested: 'warning',
  in_progress: 'primary',
  submitted: 'success',
  in_review: 'accent',
  completed: 'neutral',
};

export function TodoStatusChips({ todo, today }: { todo: Todo; today: CalendarDate }): ReactElement {
  const { t } = useTranslation('todos');
  return (
    <>
      <StatusChip tone={TODO_STATUS_TONES[todo.status]} label={t(`status.${todo.status}`)} />
      {isOverdue(todo, today) ? <StatusChip tone="danger" label={t('overdue')} /> : null}
    </>
  );
}
