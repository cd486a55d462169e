import { FlashList } from '@shopify/flash-list';
import Building2 from 'lucide-react-native/icons/building-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdminHeader } from '../../components/admin/AdminHeader';
import { AdminPlaceholderScreen } from '../../components/admin/AdminPlaceholderScreen';
import { AdminRoleRow } from '../../components/admin/AdminRoleRow';
import { CompanyRow } from '../../components/admin/CompanyRow';
import { InviteAccountantSheet } from '../../components/admin/InviteAccountantSheet';
import { OffboardingRow } from '../../components/admin/OffboardingRow';
import { ProfileHeading, ProfileSkeleton } from '../../components/admin/ProfileHeading';
import { StaffChip } from '../../components/admin/StaffChip';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupedCell } from '../../components/common/GroupedCell';
import { ListGroup } from '../../components/common/ListGroup';
import { NotFoundState } from '../../components/common/NotFoundState';
import { Screen } from '../../components/common/Screen';
import { ScreenScrollView } from '../../components/common/ScreenScrollView';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useCompanies } from '../../hooks/admin/companySubscriptions';
import { useStaff } from '../../hooks/admin/useStaff';
import { useSheet } from '../../hooks/useSheet';
import type { StackRouteProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';
import { addEmailBreakPoints } from '../../utils/addEmailBreakPoints';

export function StaffMemberScreen({ navigation, route }: StackRouteProps<'AdminStaffMember'>): ReactElement {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const staff = useStaff();
  const companies = useCompanies();
  const { openSheet, sheetProps } = useSheet();
  const title = t('staff.memberTitle');

  if (!staff.value || !companies.value) {
    return (
      <AdminPlaceholderScreen
        title={title}
        subscription={staff.value ? companies : staff}
        skeleton={<ProfileSkeleton />}
      />
    );
  }
  const member = staff.value.find(({ id }) => id === route.params.userId);
  if (!member) {
    return (
      <Screen header={<AdminHeader title={title} />}>
        <ScreenScrollView>
          <NotFoundState
            title={t('staff.notFoundTitle')}
            text={t('staff.notFoundText')}
            onBack={navigation.goBack}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
  const companyIds = new Set(member.companyIds);
  const memberCompanies = companies.value.filter(company => companyIds.has(company.id));
  const successors = staff.value.filter(({ id, hasAccess }) => hasAccess && id !== member.id);

  const listHeader = (
    <View style={styles.header}>
      <ProfileHeading
        name={member.name}
        details={member.displayName ? addEmailBreakPoints(member.email) : t('roles.accountant')}
        tone={member.hasAccess ? 'accent' : 'neutral'}
        chip={<StaffChip member={member} />}
      />
      <ListGroup>
        <AdminRoleRow member={member} />
        {companyIds.size > 0 && <OffboardingRow member={member} successors={successors} />}
      </ListGroup>
      {companyIds.size > 0 && <SectionHeader title={t('staff.companyCount', { count: companyIds.size })} />}
    </View>
  );
  const emptyState = (
    <Card>
      <EmptyState
        icon={Building2}
        tone="neutral"
        title={t('staff.companyCount', { count: 0 })}
        text={t(member.hasAccess ? 'staff.adminOnlyText' : 'staff.noAccessText')}
        isCompact
      />
    </Card>
  );

  return (
    <Screen
      header={<AdminHeader title={title} />}
      footer={<Button label={t('staff.addToCompany')} icon={UserPlus} onPress={openSheet} />}
    >
      <FlashList
        data={memberCompanies}
        keyExtractor={company => company.id}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === memberCompanies.length - 1}>
            <CompanyRow company={item} />
          </GroupedCell>
        )}
        // The header's sheets are inside this list, which would otherwise take a first tap to close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <InviteAccountantSheet {...sheetProps} companies={companies.value} member={member} />
    </Screen>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  list: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.scrollEndPadding },
  header: { gap: spacing.md, paddingBottom: spacing.md },
}));
