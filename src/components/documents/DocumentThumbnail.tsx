import type { ReactElement } from 'react';
import type { Document } from '@footing/domain/documents/types';
import { useThumbnailUri } from '../../hooks/documents/useThumbnailUri';
import { FileThumbnail, type FileThumbnailProps } from './FileThumbnail';

interface DocumentThumbnailProps extends Pick<FileThumbnailProps, 'size'> {
  document: Document;
}

export function DocumentThumbnail({ document, size }: DocumentThumbnailProps): ReactElement {
  const uri = useThumbnailUri(document);
  return <FileThumbnail file={document} uri={uri} size={size} />;
}
