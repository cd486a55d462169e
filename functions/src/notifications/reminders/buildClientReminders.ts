import type { Company } from '@footing/domain/companies/types';
import { DomainError } from '@footing/domain/errors';
import { isNotifiedOfTodo } from '@footing/domain/notifications/isNotifiedOfTodo';
import type { CalendarDate } from '@footing/domain/records/types';
import type { Todo } from '@footing/domain/todos/types';
import type { User } from '@footing/domain/users/types';
import { queryCompanyRecords, readDocument } from '../../core/records';
import type { MailContent } from '../../mail/types';
import { buildSectionBlocks, formatCount, type MailItem } from '../mailSections';
import { buildWaitingTodoItems, readCurrentClients, readWaitingTodos } from './waitingTodos';

interface ClientReminder {
  recipient: User;
  content: MailContent;
}

interface OutstandingWork {
  companyId: string;
  todos: Todo[];
  flaggedCount: number;
}

async function readOutstandingWork(companyId: string): Promise<OutstandingWork> {
  const [todos, flaggedSnapshot] = await Promise.all([
    readWaitingTodos(companyId),
    queryCompanyRecords('transactions', companyId).where('flagState', '==', 'flagged').count().get(),
  ]);
  return { companyId, todos, flaggedCount: flaggedSnapshot.data().count };
}

function listItems(
  { id: userId, notificationSettings }: User,
  { companyId, todos, flaggedCount }: OutstandingWork,
  today: CalendarDate,
): MailItem[] {
  const ownTodos = todos.filter(todo => isNotifiedOfTodo({ userId, role: 'client' }, todo));
  const items = notificationSettings.dueDateReminders
    ? buildWaitingTodoItems(companyId, ownTodos, today)
    : [];
  if (notificationSettings.transactionQuestions && flaggedCount > 0) {
    items.push({
      text: formatCount(flaggedCount, 'transaction question'),
      detail: 'Waiting for your answer',
      target: { companyId, screen: 'transactions' },
    });
  }
  return items;
}

function buildMail(companyName: string, senderName: string, items: MailItem[]): MailContent {
  return {
    subject: `Reminder from ${senderName} about ${companyName}`,
    heading: 'Your accounting team is waiting on you',
    blocks: [
      { type: 'paragraph', text: `${senderName} sent you a reminder of what is still open.` },
      ...buildSectionBlocks([{ companyName, items }]),
    ],
  };
}

/** Returns at least one mail, or throws the reason why there is none. */
export async function buildClientReminders(
  company: Company,
  senderName: string,
  today: CalendarDate,
): Promise<ClientReminder[]> {
  const [work, clients] = await Promise.all([
    readOutstandingWork(company.id),
    readCurrentClients(company.id),
  ]);
  if (work.todos.length + work.flaggedCount === 0) {
    throw new DomainError(
      'reminder-nothing-outstanding',
      `companyId=${company.id} has no waiting to-do and no flagged transaction`,
    );
  }
  const users = await Promise.all(clients.map(({ userId }) => readDocument<User>('users', userId)));
  const reminders = users
    .filter(user => user !== null)
    .map(recipient => ({ recipient, items: listItems(recipient, work, today) }))
    .filter(({ items }) => items.length > 0)
    .map(({ recipient, items }) => ({ recipient, content: buildMail(company.name, senderName, items) }));
  if (reminders.length === 0) {
    throw new DomainError(
      'reminder-no-recipients',
      `None of clientCount=${clients.length} in companyId=${company.id} accepts the reminder`,
      clients.length === 0 ? { context: 'noClients' } : {},
    );
  }
  return reminders;
}
