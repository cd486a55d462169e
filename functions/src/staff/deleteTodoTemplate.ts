import { deleteTodoTemplateSchema } from '@footing/domain/staff/schemas';
import type { TodoTemplateTombstone } from '@footing/domain/staff/types';
import { defineCallable } from '../core/defineCallable';
import { encodeRecord } from '../core/encodeRecord';
import { getReference, readDocument } from '../core/records';
import { requireStaff } from './requireStaff';
import { TEMPLATES_COLLECTION } from './templateRecords';

export const deleteTodoTemplate = defineCallable<'deleteTodoTemplate'>(
  { schema: deleteTodoTemplateSchema },
  async ({ templateId }, callerUserId) => {
    await requireStaff(callerUserId);
    if (await readDocument(TEMPLATES_COLLECTION, templateId)) {
      const tombstone: TodoTemplateTombstone = { id: templateId, deletedAt: Date.now() };
      await getReference(TEMPLATES_COLLECTION, templateId).set(encodeRecord(tombstone));
    }
    return null;
  },
);
