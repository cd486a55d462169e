import { array, object, string, type ObjectSchema } from 'yup';
import type { CalendarDate } from '../records/types';
import { buildNewTodoSchema, todoFieldsSchema } from '../todos/schemas';
import { buildLineSchema, recordIdSchema, uuidSchema } from '../validation';
import { MAX_TEMPLATE_NAME_LENGTH } from './limits';
import { FREQUENCIES } from './recurrences';
import type { TemplateSendValues, TodoFormValues } from './types';

const frequencySchema = string().oneOf(FREQUENCIES).required('required');

const formFrequencySchema = frequencySchema
  .nullable()
  .test('hasDueDate', 'repeatNeedsDueDate', (frequency, { parent }) => !frequency || parent.dueDate !== null);

/** `todoSchema` is that of a new or of an edited to-do. */
export function buildTodoFormSchema(todoSchema: typeof todoFieldsSchema): ObjectSchema<TodoFormValues> {
  return todoSchema.shape({ frequency: formFrequencySchema });
}

export function buildTemplateSendSchema(today: CalendarDate): ObjectSchema<TemplateSendValues> {
  return buildNewTodoSchema(today)
    .pick(['dueDate'])
    .shape({ frequency: formFrequencySchema, companyIds: array(recordIdSchema).required().nullable() });
}

export const startRecurrenceSchema = object({
  todoId: recordIdSchema,
  recurrenceId: uuidSchema,
  frequency: frequencySchema,
});

export const stopRecurrenceSchema = object({ recurrenceId: recordIdSchema });

export const templateFieldsSchema = todoFieldsSchema
  .pick(['title', 'description', 'nextStep'])
  .shape({ name: buildLineSchema(MAX_TEMPLATE_NAME_LENGTH).required('required') });

export const createTodoTemplateSchema = object({ templateId: uuidSchema, fields: templateFieldsSchema });

export const updateTodoTemplateSchema = object({
  templateId: recordIdSchema,
  fields: templateFieldsSchema.partial(),
});

export const deleteTodoTemplateSchema = object({ templateId: recordIdSchema });
