import { useEffect, useState } from 'react';
import { getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import type { Unsubscribe } from '../../platform/device';
import type { AdminService, Observer } from '../../services/Backend';
import { selectIsAdmin } from '../../store/selectors/accountSelectors';
import { useAppSelector } from '../useAppSelector';
import { useRuntime } from '../useRuntime';

type Subscribe<Value> = (service: AdminService, observer: Observer<Value>) => Unsubscribe;

export interface AdminSubscription<Value> {
  /** Undefined until the server has answered, after an error, and once the user is no admin. */
  value: Value | undefined;
  error: ErrorDetails | undefined;
  retrySubscription: () => void;
}

interface Delivery<Value> {
  subscribe: Subscribe<Value>;
  value?: Value;
  error?: ErrorDetails;
}

/** Keeps a listener open while the component is mounted. `subscribe` must be memoized. */
export function useAdminSubscription<Value>(subscribe: Subscribe<Value>): AdminSubscription<Value> {
  const { backend } = useRuntime();
  const isAdmin = useAppSelector(selectIsAdmin);
  const [delivery, setDelivery] = useState<Delivery<Value>>();
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    if (!isAdmin) {
      return undefined;
    }
    return subscribe(backend.admin, {
      onNext: value => setDelivery({ subscribe, value }),
      onError: error => setDelivery({ subscribe, error: getErrorDetails(error) }),
    });
  }, [backend, subscribe, isAdmin, attemptIndex]);

  function retrySubscription(): void {
    setDelivery(undefined);
    setAttemptIndex(index => index + 1);
  }

  const currentDelivery = isAdmin && delivery?.subscribe === subscribe ? delivery : undefined;
  return { value: currentDelivery?.value, error: currentDelivery?.error, retrySubscription };
}
