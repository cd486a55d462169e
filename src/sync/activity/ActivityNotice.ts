import type { ActivityKind } from '@footing/domain/notifications/activities';
import type { LinkTarget } from '@footing/domain/notifications/appLinks';
import type { TodoStatus } from '@footing/domain/todos/types';

/** What a toast can say about one activity, or about `count` of them in a company that is not active. */
export interface ActivityNotice {
  kind: ActivityKind;
  count: number;
  target: LinkTarget;
  /** Null for a company that is not active, of which the phone has only the summary. */
  details: {
    actorName: string;
    todoTitle: string;
    status: TodoStatus | undefined;
    /** The records whose own screens show the activity. */
    recordIds: string[];
  } | null;
}
