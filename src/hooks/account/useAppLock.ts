import { createContext } from 'react';
import type { AppLock } from '../../sync/AppLock';
import { useRequiredContext } from '../useRequiredContext';

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockContext');
}
