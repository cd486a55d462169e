import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useSheet } from '../../hooks/useSheet';
import { selectCurrency } from '../../store/selectors/accountSelectors';
import { listCurrencyOptions } from '../../utils/currencies';
import { OptionSheet } from '../common/OptionSheet';
import { ValueRow } from '../common/ValueRow';

interface DefaultCurrencyRowProps {
  /** Undefined means the company's currency. */
  currency: string | undefined;
  onChange: (currency: string) => void;
}

export function DefaultCurrencyRow({ currency, onChange }: DefaultCurrencyRowProps): ReactElement {
  const { t } = useTranslation(['ledger', 'admin']);
  const companyCurrency = useAppSelector(selectCurrency);
  const { openSheet, sheetProps } = useSheet();
  const [options] = useState(listCurrencyOptions);
  const value = currency ?? companyCurrency;

  return (
    <>
      <ValueRow label={t('mapping.defaultCurrency')} value={value} icon={ChevronDown} onPress={openSheet} />
      <OptionSheet
        {...sheetProps}
        title={t('mapping.defaultCurrency')}
        text={t('mapping.defaultCurrencyText')}
        searchPlaceholder={t('admin:companyForm.currencySearch')}
        options={options}
        value={value}
        isImmediate
        onSelect={onChange}
      />
    </>
  );
}
