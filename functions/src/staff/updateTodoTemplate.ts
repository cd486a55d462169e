import { requireFound } from '@footing/domain/records/requireFound';
import { updateTodoTemplateSchema } from '@footing/domain/staff/schemas';
import { defineCallable } from '../core/defineCallable';
import { getDatabase } from '../core/firebase';
import { requireStaff } from './requireStaff';
import { readTemplates, TEMPLATES_COLLECTION, writeTemplate } from './templateRecords';

export const updateTodoTemplate = defineCallable<'updateTodoTemplate'>(
  { schema: updateTodoTemplateSchema },
  async ({ templateId, fields }, callerUserId) => {
    await requireStaff(callerUserId);
    await getDatabase().runTransaction(async transaction => {
      const templates = await readTemplates(transaction);
      const storedTemplate = templates.find(({ id }) => id === templateId);
      const template = { ...requireFound(storedTemplate, TEMPLATES_COLLECTION, templateId), ...fields };
      writeTemplate(template, templates, transaction);
    });
    return null;
  },
);
