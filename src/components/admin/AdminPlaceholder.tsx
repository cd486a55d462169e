import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminSubscription } from '../../hooks/admin/useAdminSubscription';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsAdmin, selectIsOffline } from '../../store/selectors/accountSelectors';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { NotFoundState } from '../common/NotFoundState';
import { SkeletonList } from '../common/SkeletonList';

interface AdminPlaceholderProps {
  subscription: AdminSubscription<unknown>;
  /** For one section of a screen. */
  isCompact?: boolean;
}

/** Says why a subscription has nothing to show. */
export function AdminPlaceholder({ subscription, isCompact = false }: AdminPlaceholderProps): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const isAdmin = useAppSelector(selectIsAdmin);
  const isOffline = useAppSelector(selectIsOffline);
  const { isRefreshing, refreshData } = useRefresh();
  const { value, error, retrySubscription } = subscription;

  if (!isAdmin) {
    return (
      <NotFoundState
        title={t('noAccess.title')}
        text={t('noAccess.text')}
        onBack={() => navigation.popToTop()}
      />
    );
  }
  if (value === null) {
    return <NotFoundState onBack={() => navigation.goBack()} />;
  }
  if (error) {
    return <ErrorState text={getErrorMessage(error)} onRetry={retrySubscription} isCompact={isCompact} />;
  }
  if (isOffline && !isRefreshing) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('offline.title')}
        text={t('offline.text')}
        action={{ label: t('common:tryAgain'), onPress: refreshData }}
        isCompact={isCompact}
      />
    );
  }
  return <SkeletonList rowCount={isCompact ? 2 : undefined} />;
}
