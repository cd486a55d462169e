import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectIsOffline } from '../../store/selectors/accountSelectors';
import { HeaderBanner } from '../sync/HeaderBanner';

/** The offline banner of a screen whose changes bypass the outbox. `SyncBanner` would promise to send them. */
export function ConnectionRequiredBanner({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation('outbox');
  const isOffline = useAppSelector(selectIsOffline);
  return isOffline ? <HeaderBanner tone="warning" icon={CloudOff} title={t('offline')} text={text} /> : null;
}
