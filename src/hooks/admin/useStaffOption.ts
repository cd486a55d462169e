import { useTranslation } from 'react-i18next';
import type { SelectOption } from '../../components/common/types';
import type { StaffMember } from './useStaff';

/** Returns a function that describes a staff member as a choice. */
export function useStaffOption(): (member: StaffMember) => SelectOption<string> {
  const { t } = useTranslation('admin');
  return ({ id, name, companyIds }) => ({
    value: id,
    label: name,
    description: t('staff.companyCount', { count: companyIds.length }),
    tone: 'accent',
  });
}
