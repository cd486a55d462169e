import { useCallback } from 'react';
import type { CallableResponse } from '@footing/domain/contracts';
import { useCallable } from '../useCallable';
import { useServerQuery, type ServerQuery } from '../useServerQuery';

/** For staff only. */
export function useLedgerHistory(companyId: string): ServerQuery<CallableResponse<'getLedgerHistory'>> {
  const callFunction = useCallable();
  return useServerQuery(
    useCallback(() => callFunction('getLedgerHistory', { companyId }), [callFunction, companyId]),
  );
}
