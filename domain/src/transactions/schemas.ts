import { array, number, object, string } from 'yup';
import { DomainError } from '../errors';
import { MAX_AMOUNT_CENTS } from '../money';
import {
  buildListSchema,
  buildTextSchema,
  calendarDateSchema,
  parseInput,
  recordIdSchema,
  uuidSchema,
} from '../validation';
import type { StaffFlagState } from './contracts';
import {
  MAX_ACCOUNT_LENGTH,
  MAX_EXTERNAL_ID_LENGTH,
  MAX_FLAG_ANSWER_LENGTH,
  MAX_FLAG_QUESTION_LENGTH,
  MAX_FLAG_TARGET_COUNT,
  MAX_IMPORT_ROW_COUNT,
  MAX_PAYEE_LENGTH,
  MAX_TRANSACTION_DESCRIPTION_LENGTH,
} from './limits';
import type { ImportRow } from './types';

export const ledgerFieldsSchema = object({
  date: calendarDateSchema,
  payee: buildTextSchema(MAX_PAYEE_LENGTH).required('required'),
  // Strict, because a cast would read the dollar amount "129.00" as 129 cents.
  amountCents: number().strict().required().integer().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS),
  currency: string()
    .trim()
    .uppercase()
    .required()
    .matches(/^[A-Z]{3}$/),
  account: buildTextSchema(MAX_ACCOUNT_LENGTH).required('required'),
});

export const descriptionSchema = buildTextSchema(MAX_TRANSACTION_DESCRIPTION_LENGTH);

const editableFieldsSchema = object({
  description: descriptionSchema,
  categoryId: recordIdSchema.nullable(),
  dimensionId: recordIdSchema.nullable(),
});

export const flagQuestionSchema = buildTextSchema(MAX_FLAG_QUESTION_LENGTH).required('required');

export const flagAnswerSchema = buildTextSchema(MAX_FLAG_ANSWER_LENGTH);

const flagTargetSchema = object({
  transactionId: recordIdSchema,
  flagVersion: number().required().integer().min(0),
});

export const editTransactionSchema = object({
  transactionId: recordIdSchema,
  // A request that names a read-only field is refused, so that its sender does not take it for applied.
  fields: editableFieldsSchema
    .partial()
    .required()
    .test('editableFieldsOnly', (_fields, { originalValue }) =>
      Object.keys(originalValue ?? {}).every(field => field in editableFieldsSchema.fields),
    ),
  editedAt: number().required().min(0),
});

export const answerFlagSchema = flagTargetSchema.shape({ answer: flagAnswerSchema });

export const transitionFlagsSchema = object({
  targets: buildListSchema(flagTargetSchema.required(), MAX_FLAG_TARGET_COUNT).required().min(1),
  toState: string<StaffFlagState>().required().oneOf(['none', 'flagged', 'resolved']),
  question: string()
    .nullable()
    .default(null)
    .when('toState', { is: 'flagged', then: () => flagQuestionSchema }),
});

export const createTransactionSchema = object({
  externalId: uuidSchema,
  fields: ledgerFieldsSchema.required(),
});

export const correctTransactionSchema = object({
  transactionId: recordIdSchema,
  fields: ledgerFieldsSchema.partial().required(),
});

export const deleteTransactionSchema = object({ transactionId: recordIdSchema });

const importRowSchema = ledgerFieldsSchema.concat(editableFieldsSchema.partial()).shape({
  externalId: buildTextSchema(MAX_EXTERNAL_ID_LENGTH).required(),
});

const importRowsSchema = object({ transactions: array(importRowSchema.required()).required() });

/** Throws `invalid-request` for the first invalid row, with a `field` such as `transactions[3].date`. */
export function parseImportRows(transactions: unknown[]): ImportRow[] {
  if (transactions.length > MAX_IMPORT_ROW_COUNT) {
    throw new DomainError(
      'invalid-request',
      `transactions.length=${transactions.length} exceeds MAX_IMPORT_ROW_COUNT=${MAX_IMPORT_ROW_COUNT}`,
      { field: 'transactions' },
    );
  }
  return parseInput(importRowsSchema, { transactions }).transactions;
}
