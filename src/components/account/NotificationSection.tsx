import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationSettings, User } from '@footing/domain/users/types';
import { useNotificationSetting } from '../../hooks/account/useNotificationSetting';
import { ListGroup } from '../common/ListGroup';
import { SectionLabel } from '../common/SectionLabel';
import { SwitchRow } from '../common/SwitchRow';

/** Staff get the other side of each kind of mail, and no due-date reminders. */
export function NotificationSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'notifications' });
  const isClient = user.role === 'client';

  return (
    <>
      <SectionLabel>{t('title')}</SectionLabel>
      <ListGroup>
        <NotificationRow user={user} name="todos" label={t(isClient ? 'todos' : 'staffTodos')} />
        <NotificationRow
          user={user}
          name="transactionQuestions"
          label={t(isClient ? 'transactionQuestions' : 'staffTransactionQuestions')}
        />
        <NotificationRow user={user} name="unreadMessages" label={t('unreadMessages')} />
        {isClient && <NotificationRow user={user} name="dueDateReminders" label={t('dueDateReminders')} />}
      </ListGroup>
    </>
  );
}

interface NotificationRowProps {
  user: User;
  name: keyof NotificationSettings;
  label: string;
}

function NotificationRow({ user, name, label }: NotificationRowProps): ReactElement {
  const [isEnabled, saveSetting] = useNotificationSetting(name, label, user.notificationSettings[name]);
  return <SwitchRow title={label} value={isEnabled} onChange={saveSetting} />;
}
