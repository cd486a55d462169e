import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company, Membership } from '@footing/domain/companies/types';
import { toCalendarDate } from '@footing/domain/dates';
import { useMemberActions } from '../../hooks/admin/useMemberActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSheet } from '../../hooks/useSheet';
import { addEmailBreakPoints } from '../../utils/addEmailBreakPoints';
import { formatMemberName } from '../../utils/formatMemberName';
import { joinDetails } from '../../utils/joinDetails';
import { ActionSheet } from '../common/ActionSheet';
import { Avatar } from '../common/Avatar';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { StatusChip } from '../common/StatusChip';
import { RowSpinner } from './RowSpinner';

export function MemberRow({ company, member }: { company: Company; member: Membership }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { formatDate } = useFormatters();
  const { resendInvitation, removeMember, isRunning } = useMemberActions(member);
  const isNarrow = useIsNarrowLayout();
  const menu = useSheet();
  const confirmation = useSheet();
  const name = formatMemberName(member);
  const roleName = t(`roles.${member.role}`);
  const isPending = member.acceptedAt === null;
  const isMailUnsent = member.invitationSentAt === null;
  const canResend = (isPending || isMailUnsent) && company.status === 'active';
  const removal = isPending ? 'withdrawal' : 'removal';

  function getDetailText(): string | null {
    if (isMailUnsent) {
      return t('member.mailNotSent');
    }
    if (isPending) {
      return t('member.invitedOn', { date: formatDate(toCalendarDate(member.invitedAt)) });
    }
    return member.role === 'client' && member.displayName && member.email
      ? addEmailBreakPoints(member.email)
      : null;
  }

  // In a narrow layout the chip would break the address, and the subtitle already says "Invited".
  const status =
    isPending && !isNarrow ? (
      <StatusChip label={t('common:pending')} tone="warning" />
    ) : (
      <Icon icon={Ellipsis} />
    );

  return (
    <>
      <ListRow
        title={name}
        titleLines={0}
        subtitle={joinDetails([roleName, getDetailText()])}
        subtitleColor={isMailUnsent ? 'danger' : undefined}
        leading={
          isPending ? (
            <IconTile icon={Mail} tone={isMailUnsent ? 'danger' : 'neutral'} isRound />
          ) : (
            <Avatar name={name} tone={member.role === 'client' ? 'primary' : 'accent'} />
          )
        }
        trailing={isRunning ? <RowSpinner /> : status}
        isDisabled={isRunning}
        onPress={menu.openSheet}
      />
      <ActionSheet
        {...menu.sheetProps}
        title={name}
        text={joinDetails([roleName, company.name])}
        actions={[
          ...(canResend ? [{ label: t('member.resend'), icon: Send, onPress: resendInvitation }] : []),
          {
            label: t(`member.${removal}.action`),
            icon: UserMinus,
            isDestructive: true,
            onPress: confirmation.openSheet,
          },
        ]}
      />
      <ConfirmSheet
        {...confirmation.sheetProps}
        title={t(`member.${removal}.title`, { name })}
        text={t(`member.${removal}.text`, { name, companyName: company.name })}
        confirmLabel={t(`member.${removal}.confirm`)}
        isDestructive
        onConfirm={removeMember}
      >
        {member.role === 'client' && <Notice tone="neutral" text={t('member.todosReassigned')} />}
      </ConfirmSheet>
    </>
  );
}
