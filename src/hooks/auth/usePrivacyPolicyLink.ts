import { useTranslation } from 'react-i18next';
import { useDependencies } from '../useDependencies';
import { useFeedback } from '../useFeedback';

/** Returns a function that opens the firm's privacy policy in the browser. */
export function usePrivacyPolicyLink(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const { config, links } = useDependencies();
  const { showError } = useFeedback();
  const url = config.privacyPolicyUrl;

  return () => links.openUrl(url).catch(() => showError(t('privacyPolicyFailed', { url })));
}
