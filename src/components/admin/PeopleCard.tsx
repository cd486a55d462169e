import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberName } from '@footing/domain/companies/membership';
import type { Company, Membership, MembershipRole } from '@footing/domain/companies/types';
import type { AdminSubscription } from '../../hooks/admin/useAdminSubscription';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { sortByText } from '../../utils/sortByText';
import { ActionRow } from '../common/ActionRow';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SkeletonList } from '../common/SkeletonList';
import { AdminPlaceholder } from './AdminPlaceholder';
import { MemberRow } from './MemberRow';

interface PeopleCardProps {
  company: Company;
  members: AdminSubscription<Membership[]>;
}

export function PeopleCard({ company, members }: PeopleCardProps): ReactElement {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();

  if (!members.value) {
    return <AdminPlaceholder subscription={members} skeleton={<SkeletonList rowCount={2} />} />;
  }
  const isActive = company.status === 'active';
  const sortedMembers = sortByText(members.value, getMemberName);
  const clients = sortedMembers.filter(member => member.role === 'client');
  const accountants = sortedMembers.filter(member => member.role === 'accountant');
  const hasClients = clients.length > 0;

  function openInvitation(role: MembershipRole): void {
    navigation.navigate('AdminInvitation', { companyId: company.id, role });
  }

  return (
    <ListGroup>
      {!isActive && sortedMembers.length === 0 && (
        <ListRow
          title={t('company.noPeopleTitle')}
          leading={<IconTile icon={Users} tone="neutral" isRound />}
        />
      )}
      {[...clients, ...accountants].map(member => (
        <MemberRow key={member.id} company={company} member={member} />
      ))}
      {isActive && !hasClients && (
        <ListRow
          title={t('company.inviteClient')}
          subtitle={t('company.inviteClientHint')}
          leading={<IconTile icon={UserRound} isRound />}
          hasChevron
          onPress={() => openInvitation('client')}
        />
      )}
      {isActive && accountants.length === 0 && (
        <ListRow
          title={t('company.assignAccountant')}
          subtitle={hasClients ? t('company.noAccountant') : t('company.assignAccountantHint')}
          subtitleColor={hasClients ? 'danger' : undefined}
          leading={<IconTile icon={BriefcaseBusiness} tone="accent" isRound />}
          hasChevron
          onPress={() => openInvitation('accountant')}
        />
      )}
      {isActive && (
        <ActionRow label={t('invite.title')} icon={UserPlus} onPress={() => openInvitation('client')} />
      )}
    </ListGroup>
  );
}
