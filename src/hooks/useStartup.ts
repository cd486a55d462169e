import { useEffect, useState } from 'react';
import { restorePreferences } from '../sync/preferences';
import { scheduleAfterPaint } from '../utils/scheduleAfterPaint';
import { useDependencies } from './useDependencies';
import { useRuntime } from './useRuntime';

/** `restored` renders the first screen, and `started` follows its paint. */
type StartupPhase = 'restoring' | 'restored' | 'started';

/** Restores the saved session, and starts Firebase after the first paint. */
export function useStartup(): StartupPhase {
  const { storage } = useDependencies();
  const { store, sessions } = useRuntime();
  const [phase, setPhase] = useState<StartupPhase>('restoring');
  const [storageError, setStorageError] = useState<unknown>(null);

  useEffect(() => {
    Promise.all([restorePreferences(storage, store), sessions.restoreSession()]).then(
      () => setPhase('restored'),
      setStorageError,
    );
    return () => {
      setPhase('restoring');
      void sessions.stopSync();
    };
  }, [storage, store, sessions]);

  useEffect(() => {
    if (phase !== 'restored') {
      return undefined;
    }
    return scheduleAfterPaint(() => {
      setPhase('started');
      sessions.startSync();
    });
  }, [phase, sessions]);

  if (storageError) {
    throw storageError;
  }
  return phase;
}
