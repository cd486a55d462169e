import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AboutSection } from '../../components/account/AboutSection';
import { CompanySection } from '../../components/account/CompanySection';
import { DeleteAccountButton } from '../../components/account/DeleteAccountButton';
import { FirmSection } from '../../components/account/FirmSection';
import { NotificationSection } from '../../components/account/NotificationSection';
import { PhoneSection } from '../../components/account/PhoneSection';
import { ProfileCard } from '../../components/account/ProfileCard';
import { SignOutButton } from '../../components/account/SignOutButton';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SkeletonList } from '../../components/common/SkeletonList';
import { StackHeader } from '../../components/common/StackHeader';
import { ConnectionRequiredBanner } from '../../components/sync/ConnectionRequiredBanner';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { StackRouteProps } from '../../navigation/types';
import { selectUser } from '../../store/selectors/accountSelectors';

export function SettingsScreen({ navigation }: StackRouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const user = useAppSelector(selectUser);

  return (
    <Screen
      header={
        <>
          <StackHeader title={t('common:settings')} onBack={() => navigation.goBack()} />
          <ConnectionRequiredBanner text={t('offlineText')} />
        </>
      }
    >
      <ScreenScrollView>
        {user ? <ProfileCard user={user} /> : <SkeletonList rowCount={1} />}
        <CompanySection />
        {user?.role === 'admin' && <FirmSection />}
        {user && <NotificationSection user={user} />}
        <PhoneSection />
        <AboutSection />
        <SignOutButton />
        <DeleteAccountButton />
      </ScreenScrollView>
    </Screen>
  );
}
