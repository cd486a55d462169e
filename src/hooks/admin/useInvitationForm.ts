import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';
import { invitationFormSchema } from '@footing/domain/admin/schemas';
import type { InvitationFields } from '@footing/domain/admin/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCallable } from '../useCallable';
import { useDraftForm, type DraftForm } from '../useDraftForm';
import { useFeedback } from '../useFeedback';
import { useServerAction, type ServerAction } from '../useServerAction';

interface InvitationForm extends DraftForm<InvitationFields> {
  action: ServerAction;
  submitForm: () => Promise<void>;
}

export function useInvitationForm(companyId: string): InvitationForm {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const callFunction = useCallable();
  const { showSuccess, showError, showInfo } = useFeedback();
  const action = useServerAction({ hasInlineError: true });
  const draftForm = useDraftForm<InvitationFields>({
    draftKey: `admin/invitation/${companyId}`,
    initialValues: { email: '', role: 'client' },
    resolver: yupResolver(invitationFormSchema),
  });

  async function sendInvitation(fields: InvitationFields): Promise<void> {
    const { outcome } = await callFunction('inviteMember', { companyId, ...fields });
    draftForm.clearDraft();
    const showToast = {
      sent: showSuccess,
      mailFailed: showError,
      alreadyInvited: showInfo,
      alreadyMember: showInfo,
    }[outcome];
    showToast(t(`invite.${outcome}`, { email: fields.email }));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const submitForm = draftForm.form.handleSubmit(fields => action.runAction(() => sendInvitation(fields)));
  return { ...draftForm, action, submitForm };
}
