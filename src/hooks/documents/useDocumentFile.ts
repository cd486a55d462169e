import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isStored } from '@footing/domain/documents/permissions';
import type { Document } from '@footing/domain/documents/types';
import { getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import { DiskFullError } from '../../platform/DiskFullError';
import { loadDocumentFile } from '../../sync/uploads/localCopies';
import { recordRecentFile } from '../../sync/uploads/recentFiles';
import { useAppSelector } from '../useAppSelector';
import { useDependencies } from '../useDependencies';
import { useExclusiveAction } from '../useExclusiveAction';
import { useFeedback } from '../useFeedback';
import { useUserSession } from '../useUserSession';

/** The file is loading while both `uri` and `error` are null. */
export interface LoadedFile {
  uri: string | null;
  error: ErrorDetails | null;
  retryLoading: () => void;
  shareFile: () => Promise<void>;
}

/** Loads the document's file, and tries again when the phone reconnects or the upload finishes. */
export function useDocumentFile(document: Document): LoadedFile {
  const { id, companyId, mimeType, fileName, sizeBytes } = document;
  const { t } = useTranslation(['documents', 'errors']);
  const { localFiles, fileStore, sharing, storage } = useDependencies();
  const session = useUserSession();
  const { userId } = session;
  const { showError } = useFeedback();
  const connectionStatus = useAppSelector(state => state.connection.status);
  const isUploaded = isStored(document);
  const [attemptCount, setAttemptCount] = useState(0);
  const [uri, setUri] = useState<string | null>(null);
  const [error, setError] = useState<ErrorDetails | null>(null);

  useEffect(() => {
    let isCurrent = true;
    setError(null);
    loadDocumentFile({ localFiles, fileStore, userId }, { id, companyId, mimeType }).then(
      loadedUri => isCurrent && setUri(loadedUri),
      loadError => isCurrent && setError(getErrorDetails(loadError)),
    );
    return () => {
      isCurrent = false;
    };
  }, [id, companyId, mimeType, localFiles, fileStore, userId, connectionStatus, isUploaded, attemptCount]);

  useEffect(() => {
    if (uri !== null) {
      void recordRecentFile(
        { storage, userId },
        { id, companyId, sizeBytes, usedAt: session.getServerTime() },
      );
    }
  }, [uri, id, companyId, sizeBytes, storage, userId, session]);

  function showShareError(shareError: unknown): void {
    showError(t(shareError instanceof DiskFullError ? 'errors:storage-full_disk' : 'viewer.shareFailed'));
  }

  const shareFile = useExclusiveAction(async () => {
    if (uri !== null) {
      await sharing.shareFile({ uri, fileName, mimeType }).catch(showShareError);
    }
  });

  return { uri, error, retryLoading: () => setAttemptCount(count => count + 1), shareFile };
}
