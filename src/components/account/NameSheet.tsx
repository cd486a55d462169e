import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { profileNameSchema } from '@footing/domain/account/schemas';
import { MAX_DISPLAY_NAME_LENGTH } from '@footing/domain/limits';
import { useProfileUpdate } from '../../hooks/account/useProfileUpdate';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFeedback } from '../../hooks/useFeedback';
import { useServerForm } from '../../hooks/useServerForm';
import { selectUser } from '../../store/selectors/accountSelectors';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { SubmitFooter } from '../common/SubmitFooter';
import type { SheetProps } from '../common/types';

interface NameSheetProps extends SheetProps {
  /** The app opened the sheet by itself, to ask for a missing name. */
  isPrompt?: boolean;
}

export function NameSheet({ isPrompt = false, isVisible, onClose }: NameSheetProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const updateProfile = useProfileUpdate();
  const { showSuccess } = useFeedback();
  const displayName = useAppSelector(state => selectUser(state)?.displayName ?? '');
  const { form, clearDraft, action, submitForm } = useServerForm({
    draftKey: 'profileName',
    initialValues: { displayName },
    resolver: yupResolver(profileNameSchema),
    saveValues: saveName,
    isVisible,
  });

  async function saveName(fields: { displayName: string }): Promise<void> {
    await updateProfile(fields);
    showSuccess(t('name.saved'));
    onClose();
  }

  function cancelForm(): void {
    clearDraft();
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={isPrompt ? t('name.promptTitle') : t('name.title')}
      text={t('name.text')}
      footer={
        <>
          <SubmitFooter label={t('common:save')} action={action} onPress={submitForm} />
          <Button
            label={isPrompt ? t('name.skip') : t('common:cancel')}
            variant="soft"
            onPress={cancelForm}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name.label')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoFocus={!isPrompt}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
    </BottomSheet>
  );
}
