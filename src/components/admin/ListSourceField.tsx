import { useMemo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NewCompanyFields } from '@footing/domain/admin/types';
import { useCompanies } from '../../hooks/admin/companySubscriptions';
import { SelectField } from '../common/SelectField';

/** Chooses where a new company's categories and dimensions come from. */
export function ListSourceField({ control }: { control: Control<NewCompanyFields> }): ReactElement {
  const { t } = useTranslation('admin');
  const companies = useCompanies().value;
  const { field } = useController({ control, name: 'sourceCompanyId' });
  const options = useMemo(
    () => [
      { value: null, label: t('companyForm.defaultLists') },
      ...(companies ?? []).map(({ id, name }) => ({ value: id, label: name })),
    ],
    [companies, t],
  );

  return (
    <SelectField<string | null>
      label={t('companyForm.lists')}
      hint={t('companyForm.listsHint')}
      searchPlaceholder={t('companies.search')}
      options={options}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
