import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminPages } from '../../components/admin/AdminPages';
import { TabHeader } from '../../components/common/TabHeader';
import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectDisplayName } from '../../store/selectors/accountSelectors';

/** The first screen of an admin who is in no company. */
export function AdminHomeScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const userName = useAppSelector(selectDisplayName);

  const header = (
    <>
      <TabHeader
        companyName={t('common:appName')}
        title={t('title')}
        userName={userName}
        avatarTone="accent"
        onAvatarPress={() => navigation.navigate('Settings')}
      />
      <ConnectionRequiredBanner text={t('needsConnection')} />
    </>
  );
  return <AdminPages header={header} />;
}
