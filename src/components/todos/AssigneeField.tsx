import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getMemberName } from '@footing/domain/companies/membership';
import type { TodoFields } from '@footing/domain/todos/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrentMembers } from '../../store/selectors/recordSelectors';
import { SelectField } from '../common/SelectField';
import type { SelectOption } from '../common/types';

/** The `assigneeUserId` field of the enclosing `FormProvider`. */
export function AssigneeField(): ReactElement {
  const { t } = useTranslation('todos');
  const members = useAppSelector(selectCurrentMembers);
  const { field } = useController<TodoFields, 'assigneeUserId'>({ name: 'assigneeUserId' });
  const options: SelectOption<string | null>[] = [
    { value: null, label: t('form.wholeCompany') },
    ...members
      .filter(member => member.role === 'client')
      .map(member => ({ value: member.userId, label: getMemberName(member) })),
  ];

  return (
    <SelectField label={t('form.assignee')} options={options} value={field.value} onChange={field.onChange} />
  );
}
