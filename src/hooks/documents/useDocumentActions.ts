import { useTranslation } from 'react-i18next';
import { splitIntoChunks } from '@footing/domain/arrays';
import type { DocumentLinks } from '@footing/domain/documents/contracts';
import { MAX_PROCESSED_BATCH_SIZE } from '@footing/domain/documents/fileLimits';
import type { Document } from '@footing/domain/documents/types';
import { selectUploadState } from '../../store/selectors/documentSelectors';
import { useEnqueueWithToast } from '../useEnqueueWithToast';
import { useFeedback } from '../useFeedback';
import { useRuntime } from '../useRuntime';
import { useUserSession } from '../useUserSession';

/** Each action reports its result with a toast, and resolves whether the change was saved on the phone. */
interface DocumentActions {
  linkDocument: (documentId: string, links: Partial<DocumentLinks>) => Promise<boolean>;
  setProcessed: (documentIds: string[], isProcessed: boolean) => Promise<boolean>;
  deleteDocument: (document: Document) => Promise<boolean>;
}

export function useDocumentActions(): DocumentActions {
  const { t } = useTranslation('documents');
  const { store } = useRuntime();
  const session = useUserSession();
  const enqueueWithToast = useEnqueueWithToast();
  const { showSuccess } = useFeedback();

  return {
    linkDocument: (documentId, links) =>
      enqueueWithToast(
        [{ type: 'linkDocument', payload: { documentId, links } }],
        t(links.todoId || links.transactionId ? 'toast.linked' : 'toast.unlinked'),
      ),

    setProcessed: (documentIds, isProcessed) =>
      enqueueWithToast(
        splitIntoChunks(documentIds, MAX_PROCESSED_BATCH_SIZE).map(batchIds => ({
          type: 'setDocumentsProcessed',
          payload: { documentIds: batchIds, isProcessed },
        })),
        isProcessed ? t('toast.processed', { count: documentIds.length }) : t('toast.unprocessed'),
      ),

    async deleteDocument(document) {
      const { item } = selectUploadState(store.getState(), document);
      if (item && (await session.discardItem(item.id).catch(() => false))) {
        showSuccess(t('toast.deleted'));
        return true;
      }
      // A running upload cannot be discarded. It ends when the server reports the deletion.
      const payload = { documentId: document.id, fileName: document.fileName };
      return enqueueWithToast([{ type: 'deleteDocument', payload }], t('toast.deleted'));
    },
  };
}
