import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { StackHeader, type StackHeaderProps } from '../common/StackHeader';
import { AdminOfflineBanner } from './AdminOfflineBanner';

export function AdminHeader(props: StackHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <StackHeader onBack={() => navigation.goBack()} {...props} />
      <AdminOfflineBanner />
    </>
  );
}
