import type { Membership } from '@footing/domain/companies/types';
import type { CalendarDate } from '@footing/domain/records/types';
import { isWaitingOnClient, OPEN_TODO_STATUSES } from '@footing/domain/todos/todoStatus';
import type { Todo } from '@footing/domain/todos/types';
import { decodeQuerySnapshot, queryCompanyRecords } from '../../core/records';
import { describeDueDate } from '../describeDueDate';
import { limitTodoItems, type MailItem } from '../mailSections';

const MAX_CALENDAR_DATE = '9999-12-31';

/** Returns the to-dos that wait on the client, earliest due first. */
export async function readWaitingTodos(companyId: string): Promise<Todo[]> {
  const statuses = OPEN_TODO_STATUSES.filter(status => isWaitingOnClient({ status }));
  const query = queryCompanyRecords('todos', companyId).where('status', 'in', statuses);
  return decodeQuerySnapshot<Todo>(await query.get()).sort((left, right) =>
    (left.dueDate ?? MAX_CALENDAR_DATE).localeCompare(right.dueDate ?? MAX_CALENDAR_DATE),
  );
}

export async function readCurrentClients(companyId: string): Promise<Membership[]> {
  const query = queryCompanyRecords('memberships', companyId)
    .where('role', '==', 'client')
    .where('removedAt', '==', null);
  return decodeQuerySnapshot(await query.get());
}

export function buildWaitingTodoItems(companyId: string, todos: Todo[], today: CalendarDate): MailItem[] {
  return limitTodoItems(
    companyId,
    todos.map(({ id, title, dueDate }) => ({
      text: title,
      detail: dueDate ? describeDueDate(dueDate, today) : 'No due date',
      target: { companyId, screen: 'todo', recordId: id },
    })),
  );
}
