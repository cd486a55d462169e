import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsOffline } from '../../store/selectors/accountSelectors';
import { selectFailedCount, selectUnsentCount } from '../../store/selectors/outboxSelectors';
import { HeaderBanner } from './HeaderBanner';

/** Says that the phone is offline, or else that a change was refused. It leads to "Waiting to send". */
export function SyncBanner({ isLink = true }: { isLink?: boolean }): ReactElement | null {
  const { t } = useTranslation('outbox');
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const failedCount = useAppSelector(selectFailedCount);
  const pendingCount = useAppSelector(state =>
    isOffline ? selectUnsentCount(state) - selectFailedCount(state) : 0,
  );
  const lastSyncedAt = useAppSelector(state => (isOffline ? state.account.lastSyncedAt : null));
  const onPress = isLink && pendingCount + failedCount > 0 ? () => navigation.navigate('Outbox') : undefined;

  if (isOffline) {
    return (
      <HeaderBanner
        tone="warning"
        icon={CloudOff}
        title={t('offline')}
        titleDetail={
          lastSyncedAt === null ? undefined : t('lastSynced', { time: formatDateTime(lastSyncedAt) })
        }
        text={
          failedCount > 0
            ? t('failedChanges', { count: failedCount })
            : t('pendingChanges', { count: pendingCount })
        }
        onPress={onPress}
      />
    );
  }
  return onPress ? (
    <HeaderBanner tone="danger" title={t('failedChanges', { count: failedCount })} onPress={onPress} />
  ) : null;
}
