import type { Frequency, TodoTemplateFields } from './types';

export interface StaffMutations {
  /** Makes the to-do the first period of a new recurrence, which replaces any that it belonged to. */
  startRecurrence: { todoId: string; recurrenceId: string; frequency: Frequency };
  stopRecurrence: { recurrenceId: string };
}

export interface StaffCallables {
  createStarterTemplates: { request: Record<string, never>; response: null };
  createTodoTemplate: { request: { templateId: string; fields: TodoTemplateFields }; response: null };
  updateTodoTemplate: {
    request: { templateId: string; fields: Partial<TodoTemplateFields> };
    response: null;
  };
  deleteTodoTemplate: { request: { templateId: string }; response: null };
}

export type StaffErrorCode =
  'template-name-taken' | 'template-limit-reached' | 'recurrence-due-date-required';
