import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAppLink } from '@footing/domain/notifications/appLinks';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFeedback } from '../../hooks/useFeedback';
import type { IncomingLink } from './useIncomingLink';
import { useOpenTarget } from './useOpenTarget';

/** Opens `link` as soon as the user's companies are known. */
export function useLinkNavigation(link: IncomingLink | null): void {
  const { t } = useTranslation('notifications');
  const { showError } = useFeedback();
  const openTarget = useOpenTarget();
  const hasSummaries = useAppSelector(state => state.account.summaries !== null);
  const isConnecting = useAppSelector(state => state.connection.status === 'connecting');

  const openUrl = useEffectEvent((url: string) => {
    const parsedLink = parseAppLink(url);
    if (!parsedLink.isValid) {
      showError(t('link.invalid'));
    } else if (parsedLink.target) {
      void openTarget(parsedLink.target);
    }
  });

  useEffect(() => {
    if (link && hasSummaries) {
      openUrl(link.url);
    }
  }, [link, hasSummaries]);

  // A restored session can turn out to have expired. The link then opens again after Sign-in.
  useEffect(() => {
    if (hasSummaries && !isConnecting) {
      link?.dismissLink();
    }
  }, [link, hasSummaries, isConnecting]);
}
