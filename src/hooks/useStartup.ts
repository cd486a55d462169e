import { useEffect, useState } from 'react';
import { restorePreferences } from '../sync/preferences';
import { scheduleAfterPaint } from '../utils/scheduleAfterPaint';
import { useDependencies } from './useDependencies';
import { useRuntime } from './useRuntime';

/** Restores the saved session, and starts Firebase after the first paint. Returns true once it is restored. */
export function useStartup(): boolean {
  const { storage } = useDependencies();
  const { store, sessions } = useRuntime();
  const [isRestored, setIsRestored] = useState(false);
  const [storageError, setStorageError] = useState<unknown>(null);

  useEffect(() => {
    Promise.all([restorePreferences(storage, store), sessions.restoreSession()]).then(
      () => setIsRestored(true),
      setStorageError,
    );
    return () => {
      setIsRestored(false);
      void sessions.stopSync();
    };
  }, [storage, store, sessions]);

  useEffect(
    () => (isRestored ? scheduleAfterPaint(() => sessions.startSync()) : undefined),
    [isRestored, sessions],
  );

  if (storageError) {
    throw storageError;
  }
  return isRestored;
}
