import { useCallback, useState } from 'react';
import { useUserSession } from './useUserSession';

interface Refresh {
  isRefreshing: boolean;
  refreshData: () => void;
}

/** For pull to refresh and for Retry: reopens the listeners and retries the outbox. */
export function useRefresh(): Refresh {
  const session = useUserSession();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshData = useCallback(() => {
    setIsRefreshing(true);
    void session.refreshData().finally(() => setIsRefreshing(false));
  }, [session]);
  return { isRefreshing, refreshData };
}
