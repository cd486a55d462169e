import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FREQUENCIES, LEAD_DAY_COUNTS } from '@footing/domain/staff/recurrences';
import type { Frequency, TodoFormValues } from '@footing/domain/staff/types';
import { SelectField } from '../common/SelectField';

/** The `frequency` field of the enclosing `FormProvider`. `storedFrequency` is that of the to-do being edited. */
export function RepeatField({ storedFrequency }: { storedFrequency?: Frequency | null }): ReactElement {
  const { t } = useTranslation('staff');
  const { field, fieldState } = useController<TodoFormValues, 'frequency'>({ name: 'frequency' });

  function getHint(frequency: Frequency): string {
    return frequency === storedFrequency
      ? t('repeat.editHint')
      : t('repeat.hint', { dayCount: LEAD_DAY_COUNTS[frequency] });
  }

  return (
    <SelectField<Frequency | null>
      label={t('repeat.label')}
      options={[
        { value: null, label: t('repeat.never') },
        ...FREQUENCIES.map(value => ({ value, label: t(`repeat.frequency.${value}`) })),
      ]}
      value={field.value}
      onChange={field.onChange}
      hint={field.value ? getHint(field.value) : undefined}
      error={fieldState.error?.message}
    />
  );
}
