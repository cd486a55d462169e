import { applyProcessedChange } from '@footing/domain/documents/effects';
import { setDocumentsProcessedSchema } from '@footing/domain/documents/schemas';
import { defineMutation } from '../core/defineMutation';

export const setDocumentsProcessed = defineMutation(
  { schema: setDocumentsProcessedSchema, role: 'accountant' },
  async ({ documentIds, isProcessed }, { records }) => ({
    changes: applyProcessedChange(await records.findRecords('documents', documentIds), isProcessed),
  }),
);
