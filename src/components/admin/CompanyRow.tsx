import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '@footing/domain/companies/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinDetails } from '../../utils/joinDetails';
import { getTimeZoneName } from '../../utils/timeZones';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { StatusChip } from '../common/StatusChip';

export function describeCompany({ currency, timeZone }: Company): string {
  return joinDetails([currency, getTimeZoneName(timeZone)]);
}

export const CompanyRow = memo(function CompanyListRow({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const isInactive = company.status === 'inactive';

  return (
    <ListRow
      title={company.name}
      subtitle={describeCompany(company)}
      leading={<Avatar name={company.name} tone={isInactive ? 'neutral' : undefined} />}
      trailing={isInactive && <StatusChip label={t('statuses.inactive')} tone="neutral" />}
      hasChevron={!isInactive}
      onPress={() => navigation.navigate('AdminCompany', { companyId: company.id })}
    />
  );
});
