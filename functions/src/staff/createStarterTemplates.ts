import { object } from 'yup';
import { retryOnConflict } from '../core/compareAndSet';
import { defineCallable } from '../core/defineCallable';
import { encodeRecord } from '../core/encodeRecord';
import { getDatabase } from '../core/firebase';
import { getReference } from '../core/records';
import { requireStaff } from './requireStaff';
import { STARTER_TEMPLATES } from './starterTemplates';
import { TEMPLATES_COLLECTION } from './templateRecords';

/** Does nothing unless the firm has never had a template. A deleted one leaves a tombstone, which counts. */
export const createStarterTemplates = defineCallable<'createStarterTemplates'>(
  { schema: object({}) },
  async (_request, callerUserId) => {
    await requireStaff(callerUserId);
    await retryOnConflict(async () => {
      const storedTemplates = await getDatabase().collection(TEMPLATES_COLLECTION).limit(1).get();
      if (storedTemplates.empty) {
        const batch = getDatabase().batch();
        for (const template of STARTER_TEMPLATES) {
          batch.create(getReference(TEMPLATES_COLLECTION, template.id), encodeRecord(template));
        }
        await batch.commit();
      }
    });
    return null;
  },
);
