import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminHeader } from '../../components/admin/AdminHeader';
import { AdminPages } from '../../components/admin/AdminPages';

export function AdminScreen(): ReactElement {
  const { t } = useTranslation('admin');
  return <AdminPages header={<AdminHeader title={t('title')} />} />;
}
