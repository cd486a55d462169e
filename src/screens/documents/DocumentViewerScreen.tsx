import type { ReactElement } from 'react';
import { isImageMimeType } from '@footing/domain/documents/fileTypes';
import type { Document } from '@footing/domain/documents/types';
import { Screen } from '../../components/common/Screen';
import { DocumentHeader } from '../../components/documents/DocumentHeader';
import { DocumentLoader } from '../../components/documents/DocumentLoader';
import { FileContent } from '../../components/documents/FileContent';
import { ZoomableView } from '../../components/documents/ZoomableView';
import { useDocumentFile } from '../../hooks/documents/useDocumentFile';
import type { StackRouteProps } from '../../navigation/types';

export function DocumentViewerScreen({ route }: StackRouteProps<'DocumentViewer'>): ReactElement {
  return (
    <DocumentLoader
      documentId={route.params.documentId}
      renderScreen={document => <DocumentViewer document={document} />}
    />
  );
}

function DocumentViewer({ document }: { document: Document }): ReactElement {
  const file = useDocumentFile(document);

  /** The PDF view zooms by itself. */
  function renderFrame(content: ReactElement): ReactElement {
    return isImageMimeType(document.mimeType) ? <ZoomableView>{content}</ZoomableView> : content;
  }

  return (
    <Screen header={<DocumentHeader title={document.fileName} file={file} />}>
      <FileContent document={document} file={file} renderFrame={renderFrame} />
    </Screen>
  );
}
