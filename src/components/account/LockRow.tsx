import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppLock } from '../../hooks/account/useAppLock';
import { usePreferenceUpdate } from '../../hooks/account/usePreferenceUpdate';
import { useUnlockMethod } from '../../hooks/account/useUnlockMethod';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFeedback } from '../../hooks/useFeedback';
import type { UnlockMethod } from '../../platform/device';
import { IconTile } from '../common/IconTile';
import { SwitchRow } from '../common/SwitchRow';

const METHOD_ICONS: Record<UnlockMethod, LucideIcon> = {
  faceId: ScanFace,
  touchId: FingerprintPattern,
  biometrics: FingerprintPattern,
  passcode: LockKeyhole,
};

export function LockRow(): ReactElement {
  const { t } = useTranslation('account');
  const lock = useAppLock();
  const unlockMethod = useUnlockMethod();
  const savePreferences = usePreferenceUpdate();
  const { showError } = useFeedback();
  const isEnabled = useAppSelector(state => state.preferences.isLockEnabled);
  const shownMethod = unlockMethod ?? 'passcode';

  async function changeLock(isLockEnabled: boolean): Promise<void> {
    if (await lock.authenticateUser()) {
      await savePreferences({ isLockEnabled });
    } else {
      showError(t('lock.notConfirmed'));
    }
  }

  return (
    <SwitchRow
      title={t(`lock.${shownMethod}`)}
      subtitle={unlockMethod === null && t('lock.unavailable')}
      leading={<IconTile icon={METHOD_ICONS[shownMethod]} tone="accent" size="small" />}
      value={isEnabled}
      isDisabled={unlockMethod === null && !isEnabled}
      onChange={changeLock}
    />
  );
}
