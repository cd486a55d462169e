import { useCallback, useEffect, useState } from 'react';
import { getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import { selectIsOffline } from '../store/selectors/accountSelectors';
import { useAppSelector } from './useAppSelector';
import { useValueChange } from './useValueChange';

export interface ServerQuery<Data> {
  /** The latest successful result. It stays while the next one loads or fails. */
  data: Data | undefined;
  error: ErrorDetails | null;
  isLoading: boolean;
  reloadData: () => void;
}

interface Settlement<Data> extends Pick<ServerQuery<Data>, 'data' | 'error'> {
  loadData: () => Promise<Data>;
  attemptIndex: number;
}

/**
 * Loads data that the replica does not hold. It loads again when the memoized `loadData` changes, and when
 * the connection returns after a failure. The result of a superseded request is dropped.
 */
export function useServerQuery<Data>(loadData: () => Promise<Data>): ServerQuery<Data> {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [settlement, setSettlement] = useState<Settlement<Data>>();
  const reloadData = useCallback(() => setAttemptIndex(index => index + 1), []);

  useEffect(() => {
    let isCurrent = true;
    loadData().then(
      data => isCurrent && setSettlement({ loadData, attemptIndex, data, error: null }),
      (error: unknown) =>
        isCurrent &&
        setSettlement(previous => ({
          loadData,
          attemptIndex,
          data: previous?.data,
          error: getErrorDetails(error),
        })),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, attemptIndex]);

  const isLoading = settlement?.loadData !== loadData || settlement.attemptIndex !== attemptIndex;
  const error = isLoading ? null : settlement.error;

  useValueChange(useAppSelector(selectIsOffline), isOffline => {
    if (error && !isOffline) {
      reloadData();
    }
  });

  return { data: settlement?.data, error, isLoading, reloadData };
}
