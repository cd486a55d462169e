import { useTranslation } from 'react-i18next';
import { useDependencies } from './useDependencies';
import { useFeedback } from './useFeedback';

/** Returns a function that opens `url` in another app, and shows the address if no app can. */
export function useOpenLink(url: string): () => Promise<void> {
  const { t } = useTranslation();
  const { links } = useDependencies();
  const { showError } = useFeedback();

  return () => links.openUrl(url).catch(() => showError(t('linkFailed', { url })));
}
