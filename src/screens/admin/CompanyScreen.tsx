import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminHeader } from '../../components/admin/AdminHeader';
import { AdminPlaceholderScreen } from '../../components/admin/AdminPlaceholderScreen';
import { describeCompany } from '../../components/admin/CompanyRow';
import { CompanyStatusCard } from '../../components/admin/CompanyStatusCard';
import { ListsCard } from '../../components/admin/ListsCard';
import { PeopleCard } from '../../components/admin/PeopleCard';
import { ProfileHeading, ProfileSkeleton } from '../../components/admin/ProfileHeading';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SectionHeader } from '../../components/common/SectionHeader';
import { StatusChip } from '../../components/common/StatusChip';
import { useCompany, useMembers } from '../../hooks/admin/companySubscriptions';
import type { StackRouteProps } from '../../navigation/types';

export function CompanyScreen({ navigation, route }: StackRouteProps<'AdminCompany'>): ReactElement {
  const { t } = useTranslation(['admin', 'common', 'navigation']);
  const { companyId } = route.params;
  const subscription = useCompany(companyId);
  const members = useMembers(companyId);
  const company = subscription.value;

  if (!company) {
    return (
      <AdminPlaceholderScreen
        title={t('company.title')}
        subscription={subscription}
        skeleton={<ProfileSkeleton />}
      />
    );
  }
  const isActive = company.status === 'active';
  const editAction = {
    label: t('common:edit'),
    onPress: () => navigation.navigate('AdminCompanyForm', { companyId }),
  };

  return (
    <Screen header={<AdminHeader title={t('company.title')} action={editAction} />}>
      <ScreenScrollView>
        <ProfileHeading
          name={company.name}
          details={describeCompany(company)}
          tone={isActive ? undefined : 'neutral'}
          chip={
            <StatusChip label={t(`statuses.${company.status}`)} tone={isActive ? 'success' : 'neutral'} />
          }
        />
        {!isActive && (
          <Notice
            tone="neutral"
            icon={Lock}
            title={t('navigation:readOnly.title')}
            text={t('company.inactiveText')}
          />
        )}
        <SectionHeader title={t('company.people')} />
        <PeopleCard company={company} members={members} />
        <SectionHeader title={t('company.lists')} />
        <ListsCard companyId={companyId} />
        <CompanyStatusCard company={company} />
      </ScreenScrollView>
    </Screen>
  );
}
