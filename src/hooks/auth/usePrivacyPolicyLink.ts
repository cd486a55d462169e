import { useDependencies } from '../useDependencies';
import { useOpenLink } from '../useOpenLink';

/** Returns a function that opens the firm's privacy policy in the browser. */
export function usePrivacyPolicyLink(): () => Promise<void> {
  return useOpenLink(useDependencies().config.privacyPolicyUrl);
}
