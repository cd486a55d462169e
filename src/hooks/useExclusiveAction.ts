import { useRef } from 'react';

/** Wraps `action` so that a call made while it is still running, such as a double tap, is ignored. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const isRunningRef = useRef(false);
  return async (...args) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
    }
  };
}
