import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStaff, type StaffMember } from '../../hooks/admin/useStaff';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectUserId } from '../../store/selectors/accountSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { Avatar } from '../common/Avatar';
import { FadeIn } from '../common/FadeIn';
import { ListRow } from '../common/ListRow';
import { ScreenScrollView } from '../common/ScreenScrollView';
import { SearchablePage } from '../common/SearchablePage';
import { SearchablePageSkeleton } from '../common/SearchablePageSkeleton';
import { AdminPlaceholder } from './AdminPlaceholder';
import { getStaffStatus, StaffChip } from './StaffChip';

export function StaffPage(): ReactElement {
  const { t } = useTranslation('admin');
  const staff = useStaff();

  return staff.value ? (
    <FadeIn style={styles.page}>
      <SearchablePage
        options={staff.value.map(member => ({
          value: member.id,
          label: member.name,
          description: member.email,
          member,
        }))}
        searchPlaceholder={t('staff.search')}
        renderOption={({ member }) => <StaffRow member={member} />}
      />
    </FadeIn>
  ) : (
    <ScreenScrollView>
      <AdminPlaceholder subscription={staff} skeleton={<SearchablePageSkeleton />} />
    </ScreenScrollView>
  );
}

function StaffRow({ member }: { member: StaffMember }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useAppNavigation();
  const isOwnUser = useAppSelector(selectUserId) === member.id;

  return (
    <ListRow
      title={member.name}
      subtitle={joinDetails([
        isOwnUser && t('common:you'),
        t('staff.companyCount', { count: member.companyIds.length }),
      ])}
      leading={<Avatar name={member.name} tone={member.hasAccess ? 'accent' : 'neutral'} />}
      trailing={<StaffChip member={member} />}
      hasChevron={getStaffStatus(member) === null}
      onPress={() => navigation.navigate('AdminStaffMember', { userId: member.id })}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
