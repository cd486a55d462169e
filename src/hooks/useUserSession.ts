import { createContext } from 'react';
import type { UserSession } from '../sync/UserSession';
import { useRequiredContext } from './useRequiredContext';

export const UserSessionContext = createContext<UserSession | null>(null);

/** Available on every screen after Sign-in. */
export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'UserSessionContext');
}
