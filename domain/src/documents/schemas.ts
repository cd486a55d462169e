import { boolean, number, object, string } from 'yup';
import { MAX_DOCUMENT_NOTE_LENGTH, MAX_VENDOR_LENGTH } from '../limits';
import { buildListSchema, calendarDateSchema, recordIdSchema, uuidSchema } from '../validation';
import { MAX_PROCESSED_BATCH_SIZE } from './fileLimits';

export const fileRequestSchema = object({ fileKey: string().required('required').max(300, 'tooLong') });

/** firestore.rules repeats these rules, because the uploader writes the fields directly. */
export const documentDetailsSchema = object({
  vendor: string().max(MAX_VENDOR_LENGTH, 'tooLong').nullable().defined(),
  amountCents: number().typeError('invalidAmount').integer('invalidAmount').nullable().defined(),
  billDate: calendarDateSchema.nullable(),
  dueDate: calendarDateSchema.nullable(),
  taxYear: number()
    .typeError('invalidYear')
    .integer('invalidYear')
    .min(1900, 'invalidYear')
    .max(2100, 'invalidYear')
    .nullable()
    .defined(),
  note: string().max(MAX_DOCUMENT_NOTE_LENGTH, 'tooLong').nullable().defined(),
});

export const linkDocumentSchema = object({
  documentId: recordIdSchema,
  links: object({
    transactionId: recordIdSchema.nullable().optional(),
    todoId: recordIdSchema.nullable().optional(),
  }),
});

export const deleteDocumentSchema = object({ documentId: uuidSchema });

export const setDocumentsProcessedSchema = object({
  documentIds: buildListSchema(recordIdSchema, MAX_PROCESSED_BATCH_SIZE).required('required'),
  isProcessed: boolean().required('required'),
});
