import { useEffect, useState } from 'react';
import type { UnlockMethod } from '../../platform/device';
import { useDependencies } from '../useDependencies';

/** Undefined until it is known, and null on a phone without a passcode. It follows the system's settings. */
export function useUnlockMethod(): UnlockMethod | null | undefined {
  const { biometrics, lifecycle } = useDependencies();
  const [unlockMethod, setUnlockMethod] = useState<UnlockMethod | null>();

  useEffect(() => {
    function readUnlockMethod(): void {
      biometrics.getUnlockMethod().then(setUnlockMethod, () => setUnlockMethod(null));
    }
    readUnlockMethod();
    return lifecycle.subscribe(state => state === 'active' && readUnlockMethod());
  }, [biometrics, lifecycle]);

  return unlockMethod;
}
