import type { DocumentKind } from '@footing/domain/documents/types';
import { DocumentDetailScreen } from '../../screens/documents/DocumentDetailScreen';
import { DocumentEditScreen } from '../../screens/documents/DocumentEditScreen';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import { DocumentViewerScreen } from '../../screens/documents/DocumentViewerScreen';
import { UploadScreen } from '../../screens/documents/UploadScreen';
import type { RouteTable } from './RouteTable';

export type DocumentRouteParams = {
  Upload: { kind?: DocumentKind; source?: 'camera'; transactionId?: string; todoId?: string };
  Documents: { filter?: 'unprocessed' } | undefined;
  DocumentDetail: { documentId: string };
  DocumentEdit: { documentId: string };
  DocumentViewer: { documentId: string };
};

export const documentRoutes: RouteTable<DocumentRouteParams> = {
  Upload: { getComponent: () => UploadScreen, isForm: true },
  Documents: { getComponent: () => DocumentsScreen },
  DocumentDetail: { getComponent: () => DocumentDetailScreen },
  DocumentEdit: { getComponent: () => DocumentEditScreen, isForm: true },
  DocumentViewer: { getComponent: () => DocumentViewerScreen },
};
