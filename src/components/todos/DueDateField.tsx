import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@footing/domain/records/types';
import type { TodoFormValues } from '@footing/domain/staff/types';
import { DateField } from '../common/DateField';

/** The `dueDate` field of the enclosing `FormProvider`. A repeating to-do requires it. */
export function DueDateField({ minimumDate }: { minimumDate?: CalendarDate }): ReactElement {
  const { t } = useTranslation('todos');
  const frequency = useWatch<TodoFormValues, 'frequency'>({ name: 'frequency' });
  const { field, fieldState } = useController<TodoFormValues, 'dueDate'>({
    name: 'dueDate',
    rules: { deps: 'frequency' },
  });

  return (
    <DateField
      label={t('form.dueDate')}
      placeholder={t('noDueDate')}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      minimumDate={minimumDate}
      isOptional={frequency === null}
    />
  );
}
