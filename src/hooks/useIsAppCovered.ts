import { createContext, use } from 'react';

export const AppCoveredContext = createContext(false);

/** True while the app lock hides the content. */
export function useIsAppCovered(): boolean {
  return use(AppCoveredContext);
}
