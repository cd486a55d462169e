import { getMemberName } from '@footing/domain/companies/membership';
import type { Membership } from '@footing/domain/companies/types';
import type { User } from '@footing/domain/users/types';
import type { Unsubscribe } from '../../platform/device';
import type { AdminService, Observer } from '../../services/Backend';
import { formatMemberName } from '../../utils/formatMemberName';
import { sortByText } from '../../utils/sortByText';
import { useAdminSubscription, type AdminSubscription } from './useAdminSubscription';

export interface StaffMember extends User {
  name: string;
  companyIds: string[];
  /** False for an accountant without a company, who cannot sign in. */
  hasAccess: boolean;
}

function buildStaff(users: User[], memberships: Membership[]): StaffMember[] {
  const staff = sortByText(users, getMemberName).map(user => {
    const companyIds = memberships
      .filter(({ userId }) => userId === user.id)
      .map(({ companyId }) => companyId);
    const hasAccess = user.role === 'admin' || companyIds.length > 0;
    return { ...user, name: formatMemberName(user), companyIds, hasAccess };
  });
  return [...staff.filter(member => member.hasAccess), ...staff.filter(member => !member.hasAccess)];
}

function subscribeToStaff(service: AdminService, { onNext, onError }: Observer<StaffMember[]>): Unsubscribe {
  const records: { users?: User[]; memberships?: Membership[] } = {};

  function applyRecords(newRecords: typeof records): void {
    const { users, memberships } = Object.assign(records, newRecords);
    if (users && memberships) {
      onNext(buildStaff(users, memberships));
    }
  }

  const subscriptions = [
    service.subscribeToStaff({ onNext: users => applyRecords({ users }), onError }),
    service.subscribeToStaffMemberships({ onNext: memberships => applyRecords({ memberships }), onError }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** The firm's accountants and admins, sorted by name, with those who have no access last. */
export function useStaff(): AdminSubscription<StaffMember[]> {
  return useAdminSubscription(subscribeToStaff);
}
