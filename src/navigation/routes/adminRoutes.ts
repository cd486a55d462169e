import type { RouteTable } from './RouteTable';

export type AdminRouteParams = {
  Admin: undefined;
};

export const adminRoutes = {} as RouteTable<AdminRouteParams>;
