import type { NotificationErrorCode } from '@footing/domain/notifications/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const notifications = {};

export const notificationsErrors = {
  'reminder-already-sent': 'This client was already reminded today. You can remind them again tomorrow.',
  'reminder-in-progress': 'A reminder to this client is already being sent.',
  'reminder-nothing-outstanding': 'Nothing is waiting on this client, so no reminder was sent.',
  'reminder-no-recipients':
    'No reminder was sent, because the people it would go to have turned these e-mails off. Send them a message instead.',
  'reminder-no-recipients_noClients': 'This company has no client to remind. Ask an admin to invite one.',
} satisfies ErrorMessages<NotificationErrorCode>;
