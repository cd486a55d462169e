import type { ClassificationCollection } from '@footing/domain/admin/types';
import type { MembershipRole } from '@footing/domain/companies/types';
import { AdminScreen } from '../../screens/admin/AdminScreen';
import { ClassificationsScreen } from '../../screens/admin/ClassificationsScreen';
import { CompanyFormScreen } from '../../screens/admin/CompanyFormScreen';
import { CompanyScreen } from '../../screens/admin/CompanyScreen';
import { InvitationScreen } from '../../screens/admin/InvitationScreen';
import { StaffMemberScreen } from '../../screens/admin/StaffMemberScreen';
import type { RouteTable } from './RouteTable';

export type AdminRouteParams = {
  Admin: undefined;
  AdminCompany: { companyId: string };
  AdminCompanyForm: { companyId?: string };
  AdminInvitation: { companyId: string; role: MembershipRole; email?: string };
  AdminClassifications: { companyId: string; collection: ClassificationCollection };
  AdminStaffMember: { userId: string };
};

export const adminRoutes: RouteTable<AdminRouteParams> = {
  Admin: { getComponent: () => AdminScreen },
  AdminCompany: { getComponent: () => CompanyScreen },
  AdminCompanyForm: { getComponent: () => CompanyFormScreen, isForm: true },
  AdminInvitation: { getComponent: () => InvitationScreen, isForm: true },
  AdminClassifications: { getComponent: () => ClassificationsScreen },
  AdminStaffMember: { getComponent: () => StaffMemberScreen },
};
