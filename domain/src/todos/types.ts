import type { CalendarDate, CompanyRecord, EpochMs } from '../records/types';

export type TodoStatus = 'requested' | 'in_progress' | 'submitted' | 'in_review' | 'completed';

/** The fields that staff enter in the to-do form. */
export interface TodoFields {
  title: string;
  description: string;
  nextStep: string;
  dueDate: CalendarDate | null;
  /** Null assigns the to-do to the whole company. */
  assigneeUserId: string | null;
}

export interface Todo extends CompanyRecord, TodoFields {
  status: TodoStatus;
  /** Starts at 0 and increases with each status change, so that the server recognizes a stale transition. */
  statusVersion: number;
  /** The repeating request that this to-do is a period of. Written only by the server. */
  recurrenceId: string | null;
  /** The latest change of assignee, which notifies the new one. Absent until the server writes one. */
  reassignment?: { actorUserId: string; occurredAt: EpochMs };
  createdBy: string;
  createdAt: EpochMs;
  completedAt: EpochMs | null;
}

export interface TodoEvent {
  type: 'statusChanged';
  status: TodoStatus;
}
