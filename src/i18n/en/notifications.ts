import type { NotificationErrorCode } from '@footing/domain/notifications/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const notifications = {
  link: {
    invalid: "This link is incomplete, so it can't be opened. Try the link in the e-mail again.",
    noAccessTitle: "You can't open this company",
    noAccessText:
      '{{email}} has no access to it. Sign in with the address that got the link, or ask for an invitation.',
    titles: { todo: 'To-do', transaction: 'Transaction', document: 'Document' },
  },

  toast: {
    single: {
      message: 'New message from {{name}}',
      comment: '{{name}} commented on "{{title}}"',
      newTodo: 'New to-do: {{title}}',
      statusChange: '{{name}} moved "{{title}}" to {{status}}',
      question: '{{name}} asked about a transaction',
      answer: '{{name}} answered a transaction question',
      upload: '{{name}} uploaded a document',
    },
    counted: {
      message_one: '1 new message',
      message_other: '{{count, number}} new messages',
      comment_one: '1 new comment',
      comment_other: '{{count, number}} new comments',
      newTodo_one: '1 new to-do',
      newTodo_other: '{{count, number}} new to-dos',
      statusChange_one: '1 to-do update',
      statusChange_other: '{{count, number}} to-do updates',
      question_one: '1 new transaction question',
      question_other: '{{count, number}} new transaction questions',
      answer_one: '1 new transaction answer',
      answer_other: '{{count, number}} new transaction answers',
      upload_one: '1 new document',
      upload_other: '{{count, number}} new documents',
      mixed_one: '1 update',
      mixed_other: '{{count, number}} updates',
    },
    otherCompany: '{{text}} in {{companyName}}',
    severalCompanies: 'New activity in {{companyCount, number}} companies',
  },
};

export const notificationsErrors = {
  'reminder-already-sent': 'This client was already reminded today. You can remind them again tomorrow.',
  'reminder-in-progress': 'A reminder to this client is already being sent.',
  'reminder-nothing-outstanding': 'Nothing is waiting on this client, so no reminder was sent.',
  'reminder-no-recipients':
    'No reminder was sent, because the people it would go to have turned these e-mails off. Send them a message instead.',
  'reminder-no-recipients_noClients': 'This company has no client to remind. Ask an admin to invite one.',
} satisfies ErrorMessages<NotificationErrorCode>;
