import { useTranslation } from 'react-i18next';
import type { Membership } from '@footing/domain/companies/types';
import { formatMemberName } from '../../utils/formatMemberName';
import { useCallable } from '../useCallable';
import { useFeedback } from '../useFeedback';
import { useServerAction } from '../useServerAction';

interface MemberActions {
  resendInvitation: () => Promise<void>;
  removeMember: () => Promise<void>;
  isRunning: boolean;
}

export function useMemberActions(member: Membership): MemberActions {
  const { t } = useTranslation('admin');
  const callFunction = useCallable();
  const { showSuccess } = useFeedback();
  const { runAction, isRunning } = useServerAction();
  const { companyId, userId, invitationSentAt } = member;

  return {
    resendInvitation: () =>
      runAction(async () => {
        await callFunction('resendInvitation', { companyId, userId, invitationSentAt });
        showSuccess(t('member.resent'));
      }),
    removeMember: () =>
      runAction(async () => {
        await callFunction('removeMember', { companyId, userId });
        showSuccess(t('member.removed', { name: formatMemberName(member) }));
      }),
    isRunning,
  };
}
