import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StaffMember } from '../../hooks/admin/useStaff';
import { StatusChip } from '../common/StatusChip';

const STATUS_TONES = { admin: 'accent', noAccess: 'neutral', pending: 'warning' } as const;

/** Null for an accountant who has signed in and has a company. */
export function getStaffStatus(member: StaffMember): keyof typeof STATUS_TONES | null {
  if (member.role === 'admin') {
    return 'admin';
  }
  if (!member.hasAccess) {
    return 'noAccess';
  }
  return member.firstSignedInAt === null ? 'pending' : null;
}

export function StaffChip({ member }: { member: StaffMember }): ReactElement | null {
  const { t } = useTranslation('admin');
  const status = getStaffStatus(member);
  return status && <StatusChip label={t(`staff.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
