import type { CalendarDate, CompanyRecord, EpochMs } from '../records/types';
import type { TodoFields } from '../todos/types';

export type TodoText = Pick<TodoFields, 'title' | 'description' | 'nextStep'>;

export interface TodoTemplateFields extends TodoText {
  /** A short label that only staff see. Unique in the firm. */
  name: string;
}

export interface TodoTemplate extends TodoTemplateFields {
  id: string;
  updatedAt: EpochMs;
}

/** Replaces a deleted template, so that the starter set is not created again. */
export interface TodoTemplateTombstone {
  id: string;
  deletedAt: EpochMs;
}

export type Frequency = 'monthly' | 'quarterly' | 'yearly';

export interface TodoFormValues extends TodoFields {
  /** Null for a to-do that does not repeat. */
  frequency: Frequency | null;
}

export interface TemplateSendValues extends Pick<TodoFormValues, 'dueDate' | 'frequency'> {
  /** Null while none is chosen: a form compares values by identity, so an empty array would be a draft. */
  companyIds: string[] | null;
}

/** A repeating request. Period 0 is the to-do that it was started from. */
export interface TodoRecurrence extends CompanyRecord {
  frequency: Frequency;
  /** What each new period's to-do starts with. */
  fields: Omit<TodoFields, 'dueDate'>;
  /** Every due date is counted from this one, so the 31st returns after a shorter month. */
  firstDueDate: CalendarDate;
  /** The first period that has been neither created nor skipped. */
  nextPeriodIndex: number;
  /** The company's date on which that period is created. Null once staff have stopped the recurrence. */
  nextCreationDate: CalendarDate | null;
  createdBy: string;
  createdAt: EpochMs;
}
