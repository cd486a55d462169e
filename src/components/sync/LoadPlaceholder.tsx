import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks/useRefresh';
import type { LoadStatus } from '../../store/selectors/recordSelectors';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { SkeletonList } from '../common/SkeletonList';

interface LoadPlaceholderProps {
  status: LoadStatus;
  skeleton?: ReactElement;
  /** Retries after an error. The default reopens the replica's listeners. */
  onRetry?: () => void;
  /** The empty or not-found state, which is true only once the server has said so. */
  children: ReactElement;
}

/** What a screen shows while it has no records: a skeleton, offline with nothing saved, an error, or `children`. */
export function LoadPlaceholder({
  status,
  skeleton = <SkeletonList />,
  onRetry,
  children,
}: LoadPlaceholderProps): ReactElement {
  const { t } = useTranslation(['outbox', 'common', 'errors']);
  const { isRefreshing, refreshData } = useRefresh();

  if (status === 'complete') {
    return children;
  }
  if (status === 'loading' || isRefreshing) {
    return skeleton;
  }
  if (status === 'error') {
    return <ErrorState text={t('errors:server-unavailable')} onRetry={onRetry ?? refreshData} />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('nothingSaved.title')}
      text={t('nothingSaved.text')}
      action={{ label: t('common:tryAgain'), onPress: refreshData }}
    />
  );
}
