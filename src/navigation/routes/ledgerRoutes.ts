import { LedgerExportScreen } from '../../screens/ledger/LedgerExportScreen';
import { LedgerImportScreen } from '../../screens/ledger/LedgerImportScreen';
import type { RouteTable } from './RouteTable';

export type LedgerRouteParams = {
  LedgerImport: undefined;
  LedgerExport: { content: 'transactions' | 'documents' } | undefined;
};

export const ledgerRoutes: RouteTable<LedgerRouteParams> = {
  LedgerImport: { getComponent: () => LedgerImportScreen },
  LedgerExport: { getComponent: () => LedgerExportScreen },
};
