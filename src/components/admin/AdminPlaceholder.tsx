import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdminSubscription } from '../../hooks/admin/useAdminSubscription';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsAdmin } from '../../store/selectors/accountSelectors';
import { NotFoundState } from '../common/NotFoundState';
import { LoadPlaceholder } from '../sync/LoadPlaceholder';

export interface AdminPlaceholderProps {
  subscription: AdminSubscription<unknown>;
  skeleton?: ReactElement;
}

/** Says why a subscription has nothing to show. */
export function AdminPlaceholder({ subscription, skeleton }: AdminPlaceholderProps): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);

  return isAdmin ? (
    <LoadPlaceholder
      status={subscription.status}
      skeleton={skeleton}
      onRetry={subscription.retrySubscription}
    >
      <NotFoundState onBack={() => navigation.goBack()} />
    </LoadPlaceholder>
  ) : (
    <NotFoundState
      title={t('noAccess.title')}
      text={t('noAccess.text')}
      onBack={() => navigation.popToTop()}
    />
  );
}
