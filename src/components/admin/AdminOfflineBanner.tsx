import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../store/selectors/accountSelectors';
import { HeaderBanner } from '../sync/HeaderBanner';

/** Replaces `SyncBanner`, which promises that changes are sent later. */
export function AdminOfflineBanner(): ReactElement | null {
  const { t } = useTranslation(['admin', 'outbox']);
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? (
    <HeaderBanner tone="warning" icon={CloudOff} title={t('outbox:offline')} text={t('offline.banner')} />
  ) : null;
}
