import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AdminHeader } from '../../components/admin/AdminHeader';
import { AdminPlaceholderScreen } from '../../components/admin/AdminPlaceholderScreen';
import { AdminRoleRow } from '../../components/admin/AdminRoleRow';
import { CompanyRow } from '../../components/admin/CompanyRow';
import { OffboardingRow } from '../../components/admin/OffboardingRow';
import { ProfileHeading } from '../../components/admin/ProfileHeading';
import { StaffChip } from '../../components/admin/StaffChip';
import { GroupedCell } from '../../components/common/GroupedCell';
import { ListGroup } from '../../components/common/ListGroup';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { useCompanies } from '../../hooks/admin/companySubscriptions';
import { useStaff } from '../../hooks/admin/useStaff';
import type { StackRouteProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';

export function StaffMemberScreen({ route }: StackRouteProps<'AdminStaffMember'>): ReactElement {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const staff = useStaff();
  const companies = useCompanies();
  const title = t('staff.memberTitle');

  if (!staff.value || !companies.value) {
    return <AdminPlaceholderScreen title={title} subscription={staff.value ? companies : staff} />;
  }
  const member = staff.value.find(({ id }) => id === route.params.userId);
  if (!member) {
    return <AdminPlaceholderScreen title={title} subscription={{ ...staff, value: null }} />;
  }
  const companyIds = new Set(member.companyIds);
  const memberCompanies = companies.value.filter(company => companyIds.has(company.id));
  const successors = staff.value.filter(({ id, hasAccess }) => hasAccess && id !== member.id);

  const listHeader = (
    <View style={styles.header}>
      <ProfileHeading
        name={member.name}
        details={member.displayName ? member.email : t('roles.accountant')}
        tone={member.hasAccess ? 'accent' : 'neutral'}
        chip={<StaffChip member={member} />}
      />
      <ListGroup>
        <AdminRoleRow member={member} />
        {companyIds.size > 0 && <OffboardingRow member={member} successors={successors} />}
      </ListGroup>
      <SectionHeader title={t('staff.companyCount', { count: companyIds.size })} />
    </View>
  );

  return (
    <Screen header={<AdminHeader title={title} />}>
      <FlashList
        data={memberCompanies}
        keyExtractor={company => company.id}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<Notice tone="neutral" text={t('staff.noCompaniesText')} />}
        renderItem={({ item, index }) => (
          <GroupedCell isFirst={index === 0} isLast={index === memberCompanies.length - 1}>
            <CompanyRow company={item} />
          </GroupedCell>
        )}
        // The header's sheets are inside this list, which would otherwise take a first tap to close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  list: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.scrollEndPadding },
  header: { gap: spacing.md, paddingBottom: spacing.md },
}));
