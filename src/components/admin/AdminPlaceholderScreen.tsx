import type { ReactElement } from 'react';
import type { AdminSubscription } from '../../hooks/admin/useAdminSubscription';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { AdminHeader } from './AdminHeader';
import { AdminPlaceholder } from './AdminPlaceholder';

interface AdminPlaceholderScreenProps {
  title: string;
  subscription: AdminSubscription<unknown>;
}

export function AdminPlaceholderScreen({ title, subscription }: AdminPlaceholderScreenProps): ReactElement {
  return (
    <Screen header={<AdminHeader title={title} />}>
      <ScreenScrollView>
        <AdminPlaceholder subscription={subscription} />
      </ScreenScrollView>
    </Screen>
  );
}
