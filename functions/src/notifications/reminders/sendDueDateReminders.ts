import { groupByKey, splitIntoChunks } from '@footing/domain/arrays';
import type { Company } from '@footing/domain/companies/types';
import type { DeliveryCounts } from '@footing/domain/notifications/contracts';
import { findLatestReminderDate } from '@footing/domain/notifications/findLatestReminderDate';
import { isNotifiedOfTodo } from '@footing/domain/notifications/isNotifiedOfTodo';
import type { CalendarDate, EpochMs } from '@footing/domain/records/types';
import type { Todo } from '@footing/domain/todos/types';
import type { User } from '@footing/domain/users/types';
import { getDatabase } from '../../core/firebase';
import { getCompanyDate, getCompanyHour } from '../../core/getCompanyDate';
import { decodeQuerySnapshot, decodeSnapshot, getReference, readDocument } from '../../core/records';
import type { MailContent } from '../../mail/types';
import { defineMailSchedule, deliverToEach, sendMailWithLease, type MailRun } from '../delivery';
import { buildSectionBlocks, formatCount, summarizeSections } from '../mailSections';
import { buildWaitingTodoItems, readCurrentClients, readWaitingTodos } from './waitingTodos';

const REMINDER_STATES_COLLECTION = 'reminderStates';

/** The first run sends. The later ones retry, and pick up to-dos that were added since. */
const MORNING_HOURS = [8, 9, 10, 11];
const CONCURRENT_COMPANY_COUNT = 50;

/** Stored under the user's id. */
interface ReminderState {
  id: string;
  /** By company id, the day of the last mail, or of the first failure since. */
  attempts: Record<string, { date: CalendarDate; isSent: boolean }>;
}

/** One client's to-dos in one company. */
interface ClientTodos {
  userId: string;
  company: Company;
  today: CalendarDate;
  todos: Todo[];
}

function hasReminderSince({ dueDate }: Todo, startDate: CalendarDate, today: CalendarDate): boolean {
  const reminderDate = dueDate && findLatestReminderDate(dueDate, today);
  return reminderDate !== null && reminderDate >= startDate;
}

async function readClientTodos(company: Company, now: EpochMs): Promise<ClientTodos[]> {
  const today = getCompanyDate(company, now);
  const todos = (await readWaitingTodos(company.id)).filter(
    ({ dueDate }) => dueDate && findLatestReminderDate(dueDate, today),
  );
  const clients = todos.length > 0 ? await readCurrentClients(company.id) : [];
  return clients.map(client => ({
    userId: client.userId,
    company,
    today,
    todos: todos.filter(todo => isNotifiedOfTodo(client, todo)),
  }));
}

async function readMorningTodos(companies: Company[], now: EpochMs): Promise<ClientTodos[]> {
  const morningCompanies = companies.filter(company => MORNING_HOURS.includes(getCompanyHour(company, now)));
  const lists: ClientTodos[][] = [];
  for (const chunk of splitIntoChunks(morningCompanies, CONCURRENT_COMPANY_COUNT)) {
    lists.push(...(await Promise.all(chunk.map(company => readClientTodos(company, now)))));
  }
  return lists.flat();
}

/** Keeps the to-dos whose reminder falls today, or on a day since an unresolved failure. */
function selectUnsentLists(
  lists: ClientTodos[],
  attempts: ReminderState['attempts'],
): (ClientTodos & { startDate: CalendarDate })[] {
  return lists.flatMap(list => {
    const attempt = attempts[list.company.id];
    if (attempt?.isSent && attempt.date >= list.today) {
      return [];
    }
    const startDate = attempt && !attempt.isSent ? attempt.date : list.today;
    const todos = list.todos.filter(todo => hasReminderSince(todo, startDate, list.today));
    return todos.length > 0 ? [{ ...list, todos, startDate }] : [];
  });
}

function buildMail(lists: ClientTodos[]): MailContent {
  const sections = lists.map(({ company, todos, today }) => ({
    companyName: company.name,
    items: buildWaitingTodoItems(company.id, todos, today),
  }));
  const todoCount = lists.flatMap(({ todos }) => todos).length;
  return {
    subject: `Due-date reminder for ${summarizeSections(sections)}`,
    heading: `${formatCount(todoCount, 'to-do is', 'to-dos are')} waiting on you`,
    blocks: buildSectionBlocks(sections),
  };
}

async function deliverReminder(userId: string, lists: ClientTodos[], now: EpochMs): Promise<boolean> {
  const snapshot = await getReference(REMINDER_STATES_COLLECTION, userId).get();
  const attempts = decodeSnapshot<ReminderState>(snapshot)?.attempts ?? {};
  const unsentLists = selectUnsentLists(lists, attempts);
  const user = unsentLists.length > 0 ? await readDocument<User>('users', userId) : null;
  if (!user?.notificationSettings.dueDateReminders) {
    return false;
  }
  const sentAttempts = { ...attempts };
  const unsentAttempts = { ...attempts };
  for (const { company, today, startDate } of unsentLists) {
    sentAttempts[company.id] = { date: today, isSent: true };
    unsentAttempts[company.id] = { date: startDate, isSent: false };
  }
  return sendMailWithLease(user, buildMail(unsentLists), {
    snapshot,
    now,
    retryFields: { attempts: unsentAttempts },
    buildSentFields: () => ({ attempts: sentAttempts }),
  });
}

export async function remindCompanies(companies: Company[], run: MailRun): Promise<DeliveryCounts> {
  const listsByUserId = groupByKey(await readMorningTodos(companies, run.startedAt), ({ userId }) => userId);
  const recipients = [...listsByUserId].map(([id, lists]) => ({ id, lists }));
  return deliverToEach(recipients, run, ({ id, lists }) => deliverReminder(id, lists, run.getTime()));
}

export async function runDueDateReminders(run: MailRun): Promise<DeliveryCounts> {
  const activeCompanies = await getDatabase().collection('companies').where('status', '==', 'active').get();
  return remindCompanies(decodeQuerySnapshot(activeCompanies), run);
}

export const sendDueDateReminders = defineMailSchedule('0 * * * *', runDueDateReminders);
