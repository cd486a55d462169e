import type { Backend } from '../services/Backend';
import { useRuntime } from './useRuntime';

/** Returns the function that calls a callable directly. Offline, it rejects with the code `offline`. */
export function useCallable(): Backend['callFunction'] {
  return useRuntime().backend.callFunction;
}
