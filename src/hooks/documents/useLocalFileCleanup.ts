import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { selectActiveCompanyId, selectSummaries } from '../../store/selectors/accountSelectors';
import { selectLoadStatus, selectRecord } from '../../store/selectors/recordSelectors';
import { evictDeletedFiles, trimRecentFiles } from '../../sync/uploads/recentFiles';
import { removeUnusedFiles, removeUnusedThumbnails } from '../../sync/uploads/removeUnusedFiles';
import { useAppSelector } from '../useAppSelector';
import { useDependencies } from '../useDependencies';
import { useRuntime } from '../useRuntime';
import { useUserSession } from '../useUserSession';

/** Frees the space of local copies that nothing refers to. What a failure leaves is removed next time. */
export function useLocalFileCleanup(): void {
  const { localFiles, storage } = useDependencies();
  const { store } = useRuntime();
  const { userId } = useUserSession();
  const companyIds = useAppSelector(
    state => selectSummaries(state).map(summary => summary.companyId),
    shallowEqual,
  );
  const loadedCompanyId = useAppSelector(state =>
    selectLoadStatus(state, 'documents') === 'complete' ? selectActiveCompanyId(state) : null,
  );

  useEffect(() => {
    trimRecentFiles({ storage, userId })
      .then(recentIds => removeUnusedFiles({ localFiles, userId }, storage, id => !recentIds.has(id)))
      .catch(() => undefined);
  }, [localFiles, storage, userId]);

  useEffect(() => {
    const hasDocument = (id: string): boolean =>
      selectRecord(store.getState(), 'documents', id) !== undefined;
    removeUnusedThumbnails({ localFiles, userId }, { companyIds, loadedCompanyId, hasDocument }).catch(
      () => undefined,
    );
    if (loadedCompanyId !== null) {
      evictDeletedFiles({ storage, userId }, loadedCompanyId, hasDocument).catch(() => undefined);
    }
  }, [localFiles, storage, store, userId, companyIds, loadedCompanyId]);
}
