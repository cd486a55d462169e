import { useMemo } from 'react';
import { useRuntime } from './useRuntime';

interface SessionActions {
  signIn: (customToken: string) => Promise<void>;
  /** Deletes the user's saved records and unsent work from this phone. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then signs out. */
  deleteAccount: () => Promise<void>;
}

export function useSessionActions(): SessionActions {
  const { sessions } = useRuntime();
  return useMemo(
    () => ({
      signIn: customToken => sessions.signIn(customToken),
      signOut: () => sessions.signOut(),
      deleteAccount: () => sessions.deleteAccount(),
    }),
    [sessions],
  );
}
