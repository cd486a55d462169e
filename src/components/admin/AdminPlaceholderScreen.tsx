import type { ReactElement } from 'react';
import { Screen } from '../common/Screen';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SkeletonList } from '../common/SkeletonList';
import { AdminHeader } from './AdminHeader';
import { AdminPlaceholder, type AdminPlaceholderProps } from './AdminPlaceholder';

export function AdminPlaceholderScreen({
  title,
  subscription,
  skeleton = <SkeletonList hasLeading={false} />,
}: AdminPlaceholderProps & { title: string }): ReactElement {
  return (
    <Screen header={<AdminHeader title={title} />}>
      <ScreenScrollView>
        <AdminPlaceholder subscription={subscription} skeleton={skeleton} />
      </ScreenScrollView>
    </Screen>
  );
}
