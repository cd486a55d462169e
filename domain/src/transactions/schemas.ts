import { array, number, object, string } from 'yup';
import { DomainError } from '../errors';
import { MAX_AMOUNT_CENTS } from '../money';
import { buildTextSchema, calendarDateSchema, parseInput, recordIdSchema } from '../validation';
import {
  MAX_ACCOUNT_LENGTH,
  MAX_EXTERNAL_ID_LENGTH,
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

export const editableFieldsSchema = object({
  description: buildTextSchema(MAX_TRANSACTION_DESCRIPTION_LENGTH),
  categoryId: recordIdSchema.nullable(),
  dimensionId: recordIdSchema.nullable(),
});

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
