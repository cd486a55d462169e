import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@footing/domain/records/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDocumentTaxYears, selectRecordMonths } from '../../store/selectors/ledgerSelectors';
import { OptionSheet } from '../common/OptionSheet';
import { PickerField } from '../common/PickerField';

interface PeriodFieldProps {
  type: 'month' | 'taxYear';
  /** `YYYY-MM` or `YYYY`. */
  value: string;
  today: CalendarDate;
  onChange: (value: string) => void;
}

/** Offers the current period and every period that has records, newest first. */
export function PeriodField({ type, value, today, onChange }: PeriodFieldProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { formatMonth } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const months = [today.slice(0, 'YYYY-MM'.length), ...useAppSelector(selectRecordMonths)];
  const years = [
    ...useAppSelector(selectDocumentTaxYears),
    ...months.map(month => Number.parseInt(month, 10)),
  ];
  const periods = [...new Set([value, ...(type === 'month' ? months : years.map(String))])].sort().reverse();
  const formatPeriod = type === 'month' ? formatMonth : String;
  const label = t(`export.${type}Label`);

  return (
    <>
      <PickerField
        label={label}
        valueText={formatPeriod(value)}
        placeholder={label}
        icon={ChevronDown}
        isOpen={isOpen}
        onOpen={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={periods.map(period => ({ value: period, label: formatPeriod(period) }))}
        value={value}
        isImmediate
        onSelect={onChange}
      />
    </>
  );
}
