import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** Ignores the second tap of a double tap, for a button that the first tap turns into its opposite. */
export function useDoubleTapGuard<Args extends unknown[]>(
  action: (...args: Args) => void,
): (...args: Args) => void {
  const lastCallTimeRef = useRef(-Infinity);
  return (...args) => {
    const callTime = Date.now();
    // The difference is negative after the phone's clock is set back.
    if (Math.abs(callTime - lastCallTimeRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
      lastCallTimeRef.current = callTime;
      action(...args);
    }
  };
}
