import type { DocumentKind } from '@footing/domain/documents/types';
import type { RouteTable } from './RouteTable';

export type DocumentRouteParams = {
  Upload: { kind?: DocumentKind; source?: 'camera'; transactionId?: string; todoId?: string };
  Documents: { filter?: 'unprocessed' } | undefined;
  DocumentDetail: { documentId: string };
};

export const documentRoutes = {} as RouteTable<DocumentRouteParams>;
