import { useEffect, useState } from 'react';
import type { Unsubscribe } from '../../platform/device';
import type { AdminService, Observer } from '../../services/Backend';
import { selectIsAdmin, selectIsOffline } from '../../store/selectors/accountSelectors';
import type { LoadStatus } from '../../store/selectors/recordSelectors';
import { useAppSelector } from '../useAppSelector';
import { useRuntime } from '../useRuntime';

type Subscribe<Value> = (service: AdminService, observer: Observer<Value>) => Unsubscribe;

export interface AdminSubscription<Value> {
  /** Undefined until the server has answered, after an error, and once the user is no admin. */
  value: Value | undefined;
  status: LoadStatus;
  retrySubscription: () => void;
}

interface SubscriptionResult<Value> {
  subscribe: Subscribe<Value>;
  status: 'complete' | 'error';
  value?: Value;
}

/** Keeps a listener open while the component is mounted. `subscribe` must be memoized. */
export function useAdminSubscription<Value>(subscribe: Subscribe<Value>): AdminSubscription<Value> {
  const { backend } = useRuntime();
  const isAdmin = useAppSelector(selectIsAdmin);
  const isOffline = useAppSelector(selectIsOffline);
  const [result, setResult] = useState<SubscriptionResult<Value>>();
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (!isAdmin) {
      return undefined;
    }
    return subscribe(backend.admin, {
      onNext: value => setResult({ subscribe, status: 'complete', value }),
      onError: () => setResult({ subscribe, status: 'error' }),
    });
  }, [backend, subscribe, isAdmin, attemptIndex]);

  function retrySubscription(): void {
    setResult(undefined);
    setAttemptIndex(index => index + 1);
  }

  if (isAdmin && result?.subscribe === subscribe) {
    return { value: result.value, status: result.status, retrySubscription };
  }
  return { value: undefined, status: isOffline ? 'offline' : 'loading', retrySubscription };
}
