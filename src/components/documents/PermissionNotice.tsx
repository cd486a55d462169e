import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PermissionStatuses } from '../../hooks/documents/useFilePermissions';
import { useDependencies } from '../../hooks/useDependencies';
import { useFeedback } from '../../hooks/useFeedback';
import type { PermissionName } from '../../platform/files';
import { Notice } from '../common/Notice';

export const BLOCKED_SOURCE_ICONS = { camera: CameraOff, photos: ImageOff };

interface PermissionNoticeProps {
  name: PermissionName;
  statuses: PermissionStatuses;
}

/** Explains why a source is disabled. It renders nothing while the source can be used. */
export function PermissionNotice({ name, statuses }: PermissionNoticeProps): ReactElement | null {
  const { t } = useTranslation('documents');
  const { permissions } = useDependencies();
  const { showError } = useFeedback();
  const status = statuses[name];
  if (status !== 'denied' && status !== 'unavailable') {
    return null;
  }

  const settingsAction = {
    label: t('permission.openSettings'),
    onPress: () => permissions.openSettings().catch(() => showError(t('permission.settingsFailed'))),
  };
  return (
    <Notice
      tone="neutral"
      icon={BLOCKED_SOURCE_ICONS[name]}
      text={t(`permission.${status}.${name}`)}
      action={status === 'denied' ? settingsAction : undefined}
    />
  );
}
