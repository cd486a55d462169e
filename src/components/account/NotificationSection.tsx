import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationSettings } from '@footing/domain/users/types';
import { useNotificationSetting } from '../../hooks/account/useNotificationSetting';
import { ListGroup } from '../common/ListGroup';
import { SectionLabel } from '../common/SectionLabel';
import { SwitchRow } from '../common/SwitchRow';

type SettingName = keyof NotificationSettings;

const SETTING_NAMES: SettingName[] = ['todos', 'transactionQuestions', 'unreadMessages', 'dueDateReminders'];

export function NotificationSection({ settings }: { settings: NotificationSettings }): ReactElement {
  const { t } = useTranslation('account');

  return (
    <>
      <SectionLabel>{t('notifications.title')}</SectionLabel>
      <ListGroup>
        {SETTING_NAMES.map(name => (
          <NotificationRow key={name} name={name} isStoredEnabled={settings[name]} />
        ))}
      </ListGroup>
    </>
  );
}

function NotificationRow({
  name,
  isStoredEnabled,
}: {
  name: SettingName;
  isStoredEnabled: boolean;
}): ReactElement {
  const { t } = useTranslation('account');
  const [isEnabled, saveSetting] = useNotificationSetting(name, isStoredEnabled);
  return <SwitchRow title={t(`notifications.${name}`)} value={isEnabled} onChange={saveSetting} />;
}
