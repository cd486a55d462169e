import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorDetails } from '@footing/domain/errors';
import type { NotificationSettings } from '@footing/domain/users/types';
import { useErrorMessage } from '../useErrorMessage';
import { useFeedback } from '../useFeedback';
import { useProfileUpdate } from './useProfileUpdate';

interface Choice {
  isEnabled: boolean;
  isSaved: boolean;
}

/** One toggle. It shows the user's choice at once, and returns to `isStoredEnabled` if the save fails. */
export function useNotificationSetting(
  name: keyof NotificationSettings,
  label: string,
  isStoredEnabled: boolean,
): [boolean, (isEnabled: boolean) => Promise<void>] {
  const { t } = useTranslation('account');
  const updateProfile = useProfileUpdate();
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [latestChoice, setLatestChoice] = useState<Choice | null>(null);

  // The write is confirmed before the listener reports it, so dropping the choice any earlier would flicker.
  if (latestChoice?.isSaved && latestChoice.isEnabled === isStoredEnabled) {
    setLatestChoice(null);
  }

  async function saveSetting(isEnabled: boolean): Promise<void> {
    const choice = { isEnabled, isSaved: false };
    setLatestChoice(choice);
    try {
      await updateProfile({ notificationSettings: { [name]: isEnabled } });
      setLatestChoice(current => (current === choice ? { isEnabled, isSaved: true } : current));
    } catch (error) {
      setLatestChoice(current => (current === choice ? null : current));
      const reason = getErrorMessage(getErrorDetails(error));
      showError(t('notifications.notSaved', { label, reason }));
    }
  }

  return [latestChoice?.isEnabled ?? isStoredEnabled, saveSetting];
}
