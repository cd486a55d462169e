import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { countWaitingItems } from '@footing/domain/companies/summaryCounts';
import type { SelectOption } from '../../components/common/types';
import { selectCurrentSummaries } from '../../store/selectors/summarySelectors';
import { useAppSelector } from '../useAppSelector';

/** Returns the user's companies, each with how much waits on the user there. */
export function useCompanyOptions(isActiveOnly = false): SelectOption<string>[] {
  const { t } = useTranslation('navigation');
  const summaries = useAppSelector(selectCurrentSummaries);

  return useMemo(
    () =>
      summaries
        .filter(summary => !isActiveOnly || summary.companyStatus === 'active')
        .map(summary => ({
          value: summary.companyId,
          label: summary.companyName,
          description:
            summary.companyStatus === 'active'
              ? t('companyPicker.waitingItems', { count: countWaitingItems(summary) })
              : t('companyPicker.inactive'),
        })),
    [summaries, isActiveOnly, t],
  );
}
