import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectTransactionMonths } from '../../store/selectors/transactionSelectors';
import { FilterPills } from '../common/FilterPills';
import { OptionSheet } from '../common/OptionSheet';
import type { FilterOption } from '../common/types';

const RECENT_MONTH_COUNT = 6;
const EARLIER_MONTHS = 'earlier';

interface MonthFilterProps {
  /** `YYYY-MM`, or null for every month. */
  month: string | null;
  onChange: (month: string | null) => void;
}

/** A pill for each recent month. The last pill opens the earlier ones, and shows the one that is chosen. */
export const MonthFilter = memo(function MonthFilterView({
  month,
  onChange,
}: MonthFilterProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatMonth } = useFormatters();
  const months = useAppSelector(selectTransactionMonths);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const recentMonths = months.slice(0, RECENT_MONTH_COUNT);
  const isEarlierMonth = month !== null && !recentMonths.includes(month);

  function buildOption(value: string): FilterOption<string> {
    return { value, label: formatMonth(value) };
  }

  const options: FilterOption<string | null>[] = [
    { value: null, label: t('filter.allMonths') },
    ...recentMonths.map(buildOption),
  ];
  if (months.length > RECENT_MONTH_COUNT || isEarlierMonth) {
    options.push({
      value: EARLIER_MONTHS,
      label: isEarlierMonth ? formatMonth(month) : t('filter.earlierMonths'),
    });
  }

  return (
    <>
      <FilterPills
        accessibilityLabel={t('filter.month')}
        options={options}
        value={isEarlierMonth ? EARLIER_MONTHS : month}
        onChange={value => (value === EARLIER_MONTHS ? setIsSheetVisible(true) : onChange(value))}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        isImmediate
        title={t('filter.month')}
        options={isSheetVisible ? months.slice(RECENT_MONTH_COUNT).map(buildOption) : []}
        value={month}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
