import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { StackHeader, type StackHeaderProps } from '../common/StackHeader';
import { ConnectionRequiredBanner } from '../sync/ConnectionRequiredBanner';

export function AdminHeader(props: StackHeaderProps): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  return (
    <>
      <StackHeader onBack={() => navigation.goBack()} {...props} />
      <ConnectionRequiredBanner text={t('needsConnection')} />
    </>
  );
}
