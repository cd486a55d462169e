import { groupByKey } from '@footing/domain/arrays';
import { getMemberName } from '@footing/domain/companies/membership';
import type { Company, Membership, MembershipRole } from '@footing/domain/companies/types';
import type { Activity, ActivityKind } from '@footing/domain/notifications/activities';
import { findCommonTarget } from '@footing/domain/notifications/appLinks';
import { isNotifiedOfTodo } from '@footing/domain/notifications/isNotifiedOfTodo';
import type { EpochMs } from '@footing/domain/records/types';
import { isWaitingOnClient } from '@footing/domain/todos/todoStatus';
import type { Todo, TodoStatus } from '@footing/domain/todos/types';
import type { FlagState, Transaction } from '@footing/domain/transactions/types';
import type { NotificationSettings } from '@footing/domain/users/types';
import { getCompanyDate } from '../../core/getCompanyDate';
import { describeDueDate } from '../describeDueDate';
import { formatCount, limitTodoItems, type MailItem } from '../mailSections';

/** The current versions of the records that the activities refer to. */
interface DigestContext {
  company: Company;
  member: Membership;
  actors: Membership[];
  todos: Todo[];
  transactions: Transaction[];
  cutoffTime: EpochMs;
}

/** A kind without a `role` goes to both. */
const SUBSCRIPTIONS: Record<ActivityKind, { setting: keyof NotificationSettings; role?: MembershipRole }> = {
  message: { setting: 'unreadMessages' },
  comment: { setting: 'todos' },
  newTodo: { setting: 'todos', role: 'client' },
  statusChange: { setting: 'todos' },
  upload: { setting: 'todos', role: 'accountant' },
  question: { setting: 'transactionQuestions', role: 'client' },
  answer: { setting: 'transactionQuestions', role: 'accountant' },
};

const CLIENT_STATUS_TEXTS: Partial<Record<TodoStatus, string>> = {
  requested: 'Needs you again',
  in_progress: 'Now in progress',
  completed: 'Completed',
};

export function isSubscribedTo(
  kind: ActivityKind,
  role: MembershipRole,
  settings: NotificationSettings,
): boolean {
  const subscription = SUBSCRIPTIONS[kind];
  return settings[subscription.setting] && (subscription.role ?? role) === role;
}

function filterByKind(activities: Activity[], kind: ActivityKind): Activity[] {
  return activities.filter(activity => activity.kind === kind);
}

function formatActorNames(activities: Activity[], { actors }: DigestContext): string {
  const actorUserIds = new Set(activities.map(({ actorUserId }) => actorUserId));
  const names = actors
    .filter(({ userId }) => actorUserIds.has(userId))
    .map(actor => getMemberName(actor) || 'a former member');
  return new Intl.ListFormat('en-US').format(names);
}

/** Returns null for a status that the member has no reason to hear of. */
function describeStatus(todo: Todo, activities: Activity[], context: DigestContext): string | null {
  const statusChanges = filterByKind(activities, 'statusChange');
  if (filterByKind(activities, 'newTodo').length > 0) {
    return isWaitingOnClient(todo) ? 'New to-do' : null;
  }
  if (statusChanges.length === 0) {
    return null;
  }
  if (context.member.role === 'client') {
    return CLIENT_STATUS_TEXTS[todo.status] ?? null;
  }
  return todo.status === 'submitted' ? `Submitted by ${formatActorNames(statusChanges, context)}` : null;
}

function buildTodoItems(todo: Todo, activities: Activity[], context: DigestContext): MailItem[] {
  const { company, cutoffTime } = context;
  const statusText = describeStatus(todo, activities, context);
  const comments = filterByKind(activities, 'comment');
  const details = statusText ? [statusText] : [];
  if (statusText && todo.dueDate && isWaitingOnClient(todo)) {
    details.push(describeDueDate(todo.dueDate, getCompanyDate(company, cutoffTime)));
  }
  if (comments.length > 0) {
    details.push(
      `${formatCount(comments.length, 'new comment')} from ${formatActorNames(comments, context)}`,
    );
  }
  const target = { companyId: company.id, screen: 'todo', recordId: todo.id } as const;
  return details.length > 0 ? [{ text: todo.title, detail: details.join(' · '), target }] : [];
}

/** Says only how many there are: mail carries no amounts, message text or files. */
function buildCountItems(activities: Activity[], noun: string, context: DigestContext): MailItem[] {
  const target = findCommonTarget(activities.map(activity => activity.target));
  if (!target) {
    return [];
  }
  return [
    {
      text: formatCount(activities.length, noun),
      detail: `From ${formatActorNames(activities, context)}`,
      target,
    },
  ];
}

/** Leaves out what has been dealt with since: a submitted to-do, an answered question, a resolved answer. */
export function buildDigestItems(activities: Activity[], context: DigestContext): MailItem[] {
  const activitiesByRecordId = groupByKey(activities, ({ target }) => target.recordId);

  function listOpenFlags(kind: ActivityKind, flagState: FlagState): Activity[] {
    return context.transactions
      .filter(transaction => transaction.flagState === flagState)
      .flatMap(({ id }) => filterByKind(activitiesByRecordId.get(id) ?? [], kind).slice(-1));
  }

  const todoItems = context.todos
    .filter(todo => isNotifiedOfTodo(context.member, todo))
    .flatMap(todo => buildTodoItems(todo, activitiesByRecordId.get(todo.id) ?? [], context));
  return [
    ...limitTodoItems(context.company.id, todoItems),
    ...buildCountItems(listOpenFlags('question', 'flagged'), 'new transaction question', context),
    ...buildCountItems(listOpenFlags('answer', 'answered'), 'new transaction answer', context),
    ...buildCountItems(filterByKind(activities, 'upload'), 'new document', context),
    ...buildCountItems(filterByKind(activities, 'message'), 'unread message', context),
  ];
}
