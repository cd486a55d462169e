import type { ReactElement } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDecimalAmount } from '@footing/domain/money';
import type { ManualFormValues } from '@footing/domain/transactions/manualForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCompanyCurrencyAccountNames } from '../../store/selectors/transactionSelectors';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../common/Card';
import { DateField } from '../common/DateField';
import { FilterPills } from '../common/FilterPills';
import { FormTextField } from '../common/FormTextField';
import { SegmentedControl } from '../common/SegmentedControl';

const MAX_SUGGESTED_ACCOUNT_COUNT = 8;

export function ManualTransactionFields({ form }: { form: UseFormReturn<ManualFormValues> }): ReactElement {
  const { control, setFocus, setValue } = form;
  const { t } = useTranslation('transactions');
  const { layout } = useTheme();
  const { getDecimalSeparator } = useFormatters();
  const accountNames = useAppSelector(selectCompanyCurrencyAccountNames).slice(
    0,
    MAX_SUGGESTED_ACCOUNT_COUNT,
  );
  const { field: direction } = useController({ control, name: 'direction' });
  const { field: date } = useController({ control, name: 'date' });
  const [account, currency] = useWatch({ control, name: ['account', 'currency'] });

  return (
    <>
      <SegmentedControl
        options={[
          { value: 'outflow', label: t('form.outflow') },
          { value: 'inflow', label: t('form.inflow') },
        ]}
        value={direction.value}
        onChange={direction.onChange}
      />
      <Card>
        <FormTextField
          control={control}
          name="payee"
          label={t('field.payee')}
          placeholder={t('form.payeePlaceholder')}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('amount')}
        />
        <FormTextField
          control={control}
          name="amount"
          label={t('form.amountLabel', { currency })}
          placeholder={formatDecimalAmount(0, getDecimalSeparator())}
          inputMode="decimal"
          returnKeyType="done"
        />
        <DateField label={t('field.date')} value={date.value} isClearable={false} onChange={date.onChange} />
        <FormTextField
          control={control}
          name="account"
          label={t('field.account')}
          placeholder={t('form.accountPlaceholder')}
          returnKeyType="done"
        />
        <FilterPills
          options={accountNames.map(name => ({ value: name, label: name }))}
          value={account}
          parentPadding={layout.cardPadding}
          onChange={name => setValue('account', name, { shouldValidate: true })}
        />
      </Card>
    </>
  );
}
