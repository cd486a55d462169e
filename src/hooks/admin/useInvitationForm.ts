import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';
import { invitationFormSchema } from '@footing/domain/admin/schemas';
import type { InvitationFields } from '@footing/domain/admin/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { addEmailBreakPoints } from '../../utils/addEmailBreakPoints';
import { useCallable } from '../useCallable';
import { useFeedback } from '../useFeedback';
import { useServerForm, type ServerForm } from '../useServerForm';

export function useInvitationForm(
  companyId: string,
  initialValues: InvitationFields,
): ServerForm<InvitationFields> {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const callFunction = useCallable();
  const { showSuccess, showError, showInfo } = useFeedback();

  async function sendInvitation(fields: InvitationFields): Promise<void> {
    const { outcome } = await callFunction('inviteMember', { companyId, ...fields });
    const showToast = {
      sent: showSuccess,
      mailFailed: showError,
      alreadyInvited: showInfo,
      alreadyMember: showInfo,
    }[outcome];
    showToast(t(`invite.${outcome}`, { email: addEmailBreakPoints(fields.email) }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return useServerForm<InvitationFields>({
    // A draft omits unchanged values, so a shared key would turn a client's address into an accountant's.
    draftKey: ['admin/invitation', companyId, initialValues.role, initialValues.email]
      .filter(Boolean)
      .join('/'),
    initialValues,
    resolver: yupResolver(invitationFormSchema),
    saveValues: sendInvitation,
  });
}
