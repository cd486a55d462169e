import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useDependencies } from './useDependencies';
import { useIsAppCovered } from './useIsAppCovered';

/** True while the screen is focused and the app is in the foreground and unlocked. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useDependencies();
  const subscribeToLifecycle = useCallback(
    (onChange: () => void) => lifecycle.subscribe(onChange),
    [lifecycle],
  );
  const isAppActive = useSyncExternalStore(subscribeToLifecycle, () => lifecycle.getState() === 'active');
  const isFocused = useIsFocused();
  const isAppCovered = useIsAppCovered();
  return isFocused && isAppActive && !isAppCovered;
}
