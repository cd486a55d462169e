import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_COMPANY_NAME_LENGTH } from '@footing/domain/admin/limits';
import type { NewCompanyFields } from '@footing/domain/admin/types';
import type { Company } from '@footing/domain/companies/types';
import { listCurrencyOptions } from '../../utils/currencies';
import { listTimeZoneOptions } from '../../utils/timeZones';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { SelectField } from '../common/SelectField';
import { ListSourceField } from './ListSourceField';

interface CompanyFormFieldsProps {
  control: Control<NewCompanyFields>;
  /** Undefined for a new company. */
  company: Company | undefined;
}

export function CompanyFormFields({ control, company }: CompanyFormFieldsProps): ReactElement {
  const { t } = useTranslation('admin');
  const [currencyOptions] = useState(listCurrencyOptions);
  const [timeZoneOptions] = useState(listTimeZoneOptions);
  const currency = useController({ control, name: 'currency' });
  const timeZone = useController({ control, name: 'timeZone' });
  const isCurrencyChanged = company !== undefined && company.currency !== currency.field.value;

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="name"
          label={t('companyForm.name')}
          maxLength={MAX_COMPANY_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <SelectField
          label={t('companyForm.currency')}
          hint={isCurrencyChanged ? t('companyForm.currencyChangeHint') : undefined}
          searchPlaceholder={t('companyForm.currencySearch')}
          options={currencyOptions}
          value={currency.field.value}
          error={currency.fieldState.error?.message}
          onChange={currency.field.onChange}
        />
        <SelectField
          label={t('companyForm.timeZone')}
          hint={t('companyForm.timeZoneHint')}
          searchPlaceholder={t('companyForm.timeZoneSearch')}
          options={timeZoneOptions}
          value={timeZone.field.value}
          error={timeZone.fieldState.error?.message}
          onChange={timeZone.field.onChange}
        />
      </Card>
      {!company && (
        <Card>
          <ListSourceField control={control} />
        </Card>
      )}
    </>
  );
}
