import { useEffect, useState } from 'react';
import { isTombstone, type CollectionName } from '@footing/domain/records/collections';
import type { CompanyRecord } from '@footing/domain/records/types';
import type { LoadStatus } from '../../store/selectors/recordSelectors';
import { useAppSelector } from '../useAppSelector';
import { useRuntime } from '../useRuntime';

function isAbsent(record: CompanyRecord | null, companyId: string): boolean {
  return (
    record?.companyId !== companyId ||
    ('removedAt' in record && record.removedAt !== null) ||
    isTombstone(record)
  );
}

/**
 * Asks the server about a record that the phone lacks, because a link can be newer than the saved replica.
 * Returns `complete` once the server has said that the record will not arrive.
 */
export function useAbsenceStatus(companyId: string, collection: CollectionName, id: string): LoadStatus {
  const { backend } = useRuntime();
  const connectionStatus = useAppSelector(state => state.connection.status);
  // Changes with each reconnection, which replaces a failed subscription.
  const lastSyncedAt = useAppSelector(state => state.account.lastSyncedAt);
  const [status, setStatus] = useState<LoadStatus>('loading');

  useEffect(() => {
    if (connectionStatus !== 'online') {
      return undefined;
    }
    setStatus('loading');
    return backend.account.subscribeToRecord(
      { collection, id },
      {
        onNext: record => setStatus(isAbsent(record, companyId) ? 'complete' : 'loading'),
        onError: ({ code }) => setStatus(code === 'permission-denied' ? 'complete' : 'error'),
      },
    );
  }, [backend, collection, companyId, connectionStatus, id, lastSyncedAt]);

  return connectionStatus === 'offline' ? 'offline' : status;
}
