import type { Route } from '@react-navigation/native';
import type { ActivityKind } from '@footing/domain/notifications/activities';
import type { StackParams, TabParams } from '../../navigation/types';
import type { ActivityNotice } from '../../sync/activity/ActivityNotice';

const LIST_ROUTE_NAMES: Record<ActivityKind, (keyof StackParams | keyof TabParams)[]> = {
  message: ['Messages', 'Conversation'],
  comment: [],
  newTodo: ['Todos'],
  statusChange: ['Todos'],
  question: ['Transactions', 'TransactionReview'],
  answer: ['Transactions', 'TransactionReview'],
  upload: ['Documents'],
};

/** Returns whether the user can already see the activity on `route`. */
export function isShownOnRoute(
  { kind, details }: ActivityNotice,
  route: Route<string> | undefined,
  isStaff: boolean,
): boolean {
  if (!details) {
    // The Messages tab of staff lists the conversations of every company.
    return isStaff && kind === 'message' && route?.name === 'Messages';
  }
  return (
    LIST_ROUTE_NAMES[kind].some(name => name === route?.name) ||
    Object.values(route?.params ?? {}).some(value => details.recordIds.includes(value))
  );
}
