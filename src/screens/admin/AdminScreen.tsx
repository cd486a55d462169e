import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminHeader } from '../../components/admin/AdminHeader';
import { AdminPages } from '../../components/admin/AdminPages';
import { Screen } from '../../components/common/Screen';
import type { StackRouteProps } from '../../navigation/types';

export function AdminScreen({ navigation }: StackRouteProps<'Admin'>): ReactElement {
  const { t } = useTranslation('admin');
  const createAction = {
    label: t('companies.create'),
    icon: Plus,
    onPress: () => navigation.navigate('AdminCompanyForm', {}),
  };

  return (
    <Screen header={<AdminHeader title={t('title')} action={createAction} />}>
      <AdminPages />
    </Screen>
  );
}
