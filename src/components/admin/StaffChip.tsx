import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../hooks/admin/useStaff';
import { StatusChip } from '../common/StatusChip';

export function StaffChip({ member }: { member: StaffMember }): ReactElement | null {
  const { t } = useTranslation(['admin', 'common']);

  if (member.role === 'admin') {
    return <StatusChip label={t('roles.admin')} tone="accent" />;
  }
  if (!member.hasAccess) {
    return <StatusChip label={t('staff.noAccess')} tone="neutral" />;
  }
  return member.firstSignedInAt === null ? <StatusChip label={t('common:pending')} tone="warning" /> : null;
}
