import type { RouteTable } from './RouteTable';

export type AccountRouteParams = {
  Settings: undefined;
};

export const accountRoutes = {} as RouteTable<AccountRouteParams>;
