import { DomainError } from '@footing/domain/errors';
import { MAX_TEMPLATE_COUNT } from '@footing/domain/staff/limits';
import { createTodoTemplateSchema } from '@footing/domain/staff/schemas';
import { defineCallable } from '../core/defineCallable';
import { getDatabase } from '../core/firebase';
import { requireStaff } from './requireStaff';
import { readTemplates, writeTemplate } from './templateRecords';

/** The phone chooses `templateId`, so a retry after a lost response writes the same template. */
export const createTodoTemplate = defineCallable<'createTodoTemplate'>(
  { schema: createTodoTemplateSchema },
  async ({ templateId, fields }, callerUserId) => {
    await requireStaff(callerUserId);
    await getDatabase().runTransaction(async transaction => {
      const otherTemplates = (await readTemplates(transaction)).filter(({ id }) => id !== templateId);
      if (otherTemplates.length >= MAX_TEMPLATE_COUNT) {
        throw new DomainError(
          'template-limit-reached',
          `templateCount=${otherTemplates.length} has reached MAX_TEMPLATE_COUNT=${MAX_TEMPLATE_COUNT}`,
          { maxCount: MAX_TEMPLATE_COUNT },
        );
      }
      writeTemplate({ id: templateId, ...fields }, otherTemplates, transaction);
    });
    return null;
  },
);
