import { useEffect, useState } from 'react';
import { isImageMimeType } from '@footing/domain/documents/fileTypes';
import type { Document } from '@footing/domain/documents/types';
import { findSavedImage, loadThumbnail } from '../../sync/uploads/localCopies';
import { useAppSelector } from '../useAppSelector';
import { useDependencies } from '../useDependencies';
import { useUserSession } from '../useUserSession';

/** A row that scrolls past faster than this requests nothing. */
const DOWNLOAD_DELAY_MS = 100;

/** Returns null until this phone has a picture of the document. */
export function useThumbnailUri({ id, companyId, mimeType, hasThumbnail }: Document): string | null {
  const { localFiles, fileStore } = useDependencies();
  const { userId } = useUserSession();
  const canDownload = useAppSelector(state => hasThumbnail && state.connection.status === 'online');
  // The id tells a recycled list row that the URI belongs to its previous document.
  const [image, setImage] = useState<{ id: string; uri: string | null } | null>(null);

  useEffect(() => {
    if (!hasThumbnail && !isImageMimeType(mimeType)) {
      return undefined;
    }
    const context = { localFiles, fileStore, userId };
    const document = { id, companyId, mimeType };
    let isCurrent = true;
    async function showImage(loading: Promise<string | null>): Promise<void> {
      // The icon stays in place of a thumbnail that cannot be loaded.
      const uri = await loading.catch(() => null);
      if (isCurrent && uri !== null) {
        setImage(shownImage => (shownImage?.id === id ? shownImage : { id, uri }));
      }
    }
    void showImage(findSavedImage(context, document));
    const timer = canDownload
      ? setTimeout(() => showImage(loadThumbnail(context, document)), DOWNLOAD_DELAY_MS)
      : undefined;
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [id, companyId, mimeType, hasThumbnail, canDownload, localFiles, fileStore, userId]);

  return image?.id === id ? image.uri : null;
}
