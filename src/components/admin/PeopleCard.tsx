import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberName } from '@footing/domain/companies/membership';
import type { Company, Membership } from '@footing/domain/companies/types';
import type { AdminSubscription } from '../../hooks/admin/useAdminSubscription';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { sortByText } from '../../utils/sortByText';
import { ActionRow } from '../common/ActionRow';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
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
    return <AdminPlaceholder subscription={members} isCompact />;
  }
  const isActive = company.status === 'active';
  const sortedMembers = sortByText(members.value, getMemberName);
  const clients = sortedMembers.filter(member => member.role === 'client');
  const accountants = sortedMembers.filter(member => member.role === 'accountant');

  return (
    <>
      <ListGroup>
        {sortedMembers.length === 0 && (
          <ListRow
            title={t('company.noPeopleTitle')}
            subtitle={isActive && t('company.noPeopleText')}
            leading={<IconTile icon={Users} tone="neutral" isRound />}
          />
        )}
        {[...clients, ...accountants].map(member => (
          <MemberRow key={member.id} company={company} member={member} />
        ))}
        {isActive && (
          <ActionRow
            label={t('invite.title')}
            icon={UserPlus}
            onPress={() => navigation.navigate('AdminInvitation', { companyId: company.id })}
          />
        )}
      </ListGroup>
      {isActive && clients.length > 0 && accountants.length === 0 && (
        <Notice tone="warning" text={t('company.noAccountant')} />
      )}
    </>
  );
}
