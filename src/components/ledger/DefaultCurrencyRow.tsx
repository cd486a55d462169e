import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';
import { isCurrencyCode } from '@footing/domain/currencies';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectCurrency } from '../../store/selectors/accountSelectors';
import { BottomSheet } from '../common/BottomSheet';
import { ValueRow } from '../common/ValueRow';
import { SingleFieldForm } from './SingleFieldForm';

interface DefaultCurrencyRowProps {
  /** Undefined means the company's currency. */
  currency: string | undefined;
  onChange: (currency: string) => void;
}

export function DefaultCurrencyRow({ currency, onChange }: DefaultCurrencyRowProps): ReactElement {
  const { t } = useTranslation(['ledger', 'common']);
  const companyCurrency = useAppSelector(selectCurrency);
  const [isOpen, setIsOpen] = useState(false);

  function submitCurrency(code: string): void {
    setIsOpen(false);
    onChange(code);
  }

  return (
    <>
      <ValueRow
        label={t('mapping.defaultCurrency')}
        value={currency ?? companyCurrency}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('mapping.defaultCurrency')}
        text={t('mapping.defaultCurrencyText')}
      >
        <SingleFieldForm
          label={t('mapping.currencyCode')}
          placeholder={companyCurrency}
          autoCapitalize="characters"
          schema={string()
            .trim()
            .uppercase()
            .defined()
            .test('currency', t('mapping.invalidCurrency'), isCurrencyCode)}
          submitLabel={t('common:save')}
          onSubmit={submitCurrency}
        />
      </BottomSheet>
    </>
  );
}
