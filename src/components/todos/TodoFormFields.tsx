import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMemberName } from '@footing/domain/companies/membership';
import {
  MAX_NEXT_STEP_LENGTH,
  MAX_TODO_DESCRIPTION_LENGTH,
  MAX_TODO_TITLE_LENGTH,
} from '@footing/domain/limits';
import type { CalendarDate } from '@footing/domain/records/types';
import type { TodoFields } from '@footing/domain/todos/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrentMembers } from '../../store/selectors/recordSelectors';
import { DateField } from '../common/DateField';
import { FormTextField } from '../common/FormTextField';
import { SelectField } from '../common/SelectField';
import type { SelectOption } from '../common/types';

interface TodoFormFieldsProps {
  form: UseFormReturn<TodoFields, unknown, TodoFields>;
  minimumDueDate?: CalendarDate;
}

export function TodoFormFields({
  form: { control, setFocus },
  minimumDueDate,
}: TodoFormFieldsProps): ReactElement {
  const { t } = useTranslation('todos');
  const members = useAppSelector(selectCurrentMembers);
  const dueDate = useController({ control, name: 'dueDate' });
  const assignee = useController({ control, name: 'assigneeUserId' });
  const assigneeOptions: SelectOption<string | null>[] = [
    { value: null, label: t('form.wholeCompany') },
    ...members
      .filter(member => member.role === 'client')
      .map(member => ({ value: member.userId, label: getMemberName(member) })),
  ];

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        maxLength={MAX_TODO_TITLE_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        maxLength={MAX_TODO_DESCRIPTION_LENGTH}
        isOptional
        multiline
      />
      <FormTextField
        control={control}
        name="nextStep"
        label={t('nextStep')}
        placeholder={t('form.nextStepPlaceholder')}
        maxLength={MAX_NEXT_STEP_LENGTH}
        isOptional
        returnKeyType="done"
      />
      <DateField
        label={t('form.dueDate')}
        placeholder={t('noDueDate')}
        value={dueDate.field.value}
        onChange={dueDate.field.onChange}
        error={dueDate.fieldState.error?.message}
        minimumDate={minimumDueDate}
        isOptional
        isClearable
      />
      <SelectField
        label={t('form.assignee')}
        options={assigneeOptions}
        value={assignee.field.value}
        onChange={assignee.field.onChange}
      />
    </>
  );
}
