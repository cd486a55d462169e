import { number, object, string } from 'yup';
import { MAX_READ_MARKER_COUNT } from '../comments/readMarkers';
import { MAX_NEXT_STEP_LENGTH, MAX_TODO_DESCRIPTION_LENGTH, MAX_TODO_TITLE_LENGTH } from '../limits';
import type { CalendarDate } from '../records/types';
import { buildListSchema, buildTextSchema, calendarDateSchema, recordIdSchema } from '../validation';
import { OPEN_TODO_STATUSES } from './todoStatus';

export const todoFieldsSchema = object({
  title: buildTextSchema(MAX_TODO_TITLE_LENGTH).required('required'),
  description: buildTextSchema(MAX_TODO_DESCRIPTION_LENGTH),
  nextStep: buildTextSchema(MAX_NEXT_STEP_LENGTH),
  dueDate: calendarDateSchema.nullable(),
  assigneeUserId: recordIdSchema.nullable(),
});

/** Only the form checks the date against `today`, so a to-do that was queued offline is accepted days later. */
export function buildNewTodoSchema(today: CalendarDate): typeof todoFieldsSchema {
  return todoFieldsSchema.shape({
    dueDate: calendarDateSchema
      .nullable()
      .test('notInPast', 'dateInPast', dueDate => dueDate === null || dueDate >= today),
  });
}

export const updateTodoSchema = object({ todoId: recordIdSchema, fields: todoFieldsSchema.partial() });

export const transitionTodoSchema = object({
  todoId: recordIdSchema,
  toStatus: string()
    .oneOf([...OPEN_TODO_STATUSES, 'completed'] as const)
    .required(),
  statusVersion: number().integer().min(0).required(),
  nextStep: buildTextSchema(MAX_NEXT_STEP_LENGTH).nullable(),
});

export const deleteTodoSchema = object({ todoId: recordIdSchema });

export const markCommentsReadSchema = object({
  commentIds: buildListSchema(recordIdSchema, MAX_READ_MARKER_COUNT).required(),
});
