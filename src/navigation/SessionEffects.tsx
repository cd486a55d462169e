import { useInterruptedScan } from '../hooks/documents/useInterruptedScan';
import { useLocalFileCleanup } from '../hooks/documents/useLocalFileCleanup';
import { useActivityToasts } from '../hooks/notifications/useActivityToasts';
import { useWarningToasts } from '../hooks/useWarningToasts';
import type { IncomingLink } from './links/useIncomingLink';
import { useLinkNavigation } from './links/useLinkNavigation';

/** Runs the hooks that last as long as a session. As a leaf, it keeps their renders out of the navigator. */
export function SessionEffects({ link }: { link: IncomingLink | null }): null {
  // It runs first, so that a link opens on top of the restored screens.
  useInterruptedScan();
  useLinkNavigation(link);
  useActivityToasts();
  useWarningToasts();
  useLocalFileCleanup();
  return null;
}
