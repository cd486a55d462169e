import type { RouteTable } from './RouteTable';

export type LedgerRouteParams = {
  LedgerImport: undefined;
  LedgerExport: undefined;
};

export const ledgerRoutes = {} as RouteTable<LedgerRouteParams>;
