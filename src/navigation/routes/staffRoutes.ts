import type { RouteTable } from './RouteTable';

export type StaffRouteParams = {
  TodoTemplates: undefined;
};

export const staffRoutes = {} as RouteTable<StaffRouteParams>;
