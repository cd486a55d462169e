import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@footing/domain/records/types';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useSheet } from '../../hooks/useSheet';
import { selectDocumentTaxYears, selectRecordMonths } from '../../store/selectors/ledgerSelectors';
import { OptionSheet } from '../common/OptionSheet';
import { ValueRow } from '../common/ValueRow';

interface PeriodRowProps {
  type: 'month' | 'taxYear';
  /** `YYYY-MM` or `YYYY`. */
  value: string;
  today: CalendarDate;
  onChange: (value: string) => void;
}

/** Offers the current period and every period that has records, newest first. */
export function PeriodRow({ type, value, today, onChange }: PeriodRowProps): ReactElement {
  const { t } = useTranslation('ledger');
  const { formatMonth } = useFormatters();
  const { openSheet, sheetProps } = useSheet();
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
      <ValueRow label={label} value={formatPeriod(value)} icon={ChevronDown} onPress={openSheet} />
      <OptionSheet
        {...sheetProps}
        title={label}
        options={periods.map(period => ({ value: period, label: formatPeriod(period) }))}
        value={value}
        isImmediate
        onSelect={onChange}
      />
    </>
  );
}
