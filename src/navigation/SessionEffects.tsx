import { useLocalFileCleanup } from '../hooks/documents/useLocalFileCleanup';
import { useWarningToasts } from '../hooks/useWarningToasts';

/** Runs the hooks that last as long as a session. As a leaf, it keeps their renders out of the navigator. */
export function SessionEffects(): null {
  useWarningToasts();
  useLocalFileCleanup();
  return null;
}
