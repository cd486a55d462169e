import { lazy, number, object, string, type ObjectSchema } from 'yup';
import { MAX_FILE_NAME_LENGTH } from '../limits';
import { MAX_ACCOUNT_LENGTH, MAX_EXTERNAL_ID_LENGTH } from '../transactions/limits';
import {
  buildListSchema,
  buildTextSchema,
  calendarDateSchema,
  recordIdSchema,
  uuidSchema,
} from '../validation';
import { MAX_LEDGER_ACCOUNT_COUNT, MAX_LEDGER_COLUMN_COUNT, MAX_MISSING_ROW_COUNT } from './limits';
import { COLUMN_FIELDS, DATE_ORDERS, SIGN_CONVENTIONS, type LedgerOptions } from './reading';

/** A Firestore Timestamp ends with the year 9999. */
const MAX_TIMESTAMP_MS = Date.UTC(9999, 11, 31);

const columnIndexSchema = number().integer().min(0).lessThan(MAX_LEDGER_COLUMN_COUNT).nullable();
const accountsSchema = buildListSchema(buildTextSchema(MAX_ACCOUNT_LENGTH), MAX_LEDGER_ACCOUNT_COUNT);

export const accountNameSchema = buildTextSchema(MAX_ACCOUNT_LENGTH).min(1, 'required');

export const ledgerOptionsSchema: ObjectSchema<LedgerOptions> = object({
  sheet: string().max(MAX_FILE_NAME_LENGTH),
  columns: object(Object.fromEntries(COLUMN_FIELDS.map(field => [field, columnIndexSchema])))
    .optional()
    .default(undefined),
  dateOrder: string().oneOf(DATE_ORDERS),
  decimalSeparator: string().oneOf(['.', ','] as const),
  amountBasis: string().oneOf(['net', 'gross'] as const),
  minusSigns: string().oneOf(['ignore', 'reverse'] as const),
  possibleTotals: string().oneOf(['transaction', 'total'] as const),
  accounts: accountsSchema,
  signConvention: string().oneOf(SIGN_CONVENTIONS),
  cardAccounts: accountsSchema,
  repeatedRows: string().oneOf(['keep', 'skip'] as const),
  accountName: accountNameSchema.optional(),
  currency: string()
    .uppercase()
    .matches(/^[A-Z]{3}$/),
});

export const companyRequestSchema = object({ companyId: recordIdSchema });

export const ledgerFileRequestSchema = companyRequestSchema.shape({
  fileBase64: string().defined(),
  options: ledgerOptionsSchema,
});

export const ledgerImportKeySchema = companyRequestSchema.shape({ importId: uuidSchema });

export const startLedgerImportSchema = ledgerFileRequestSchema.shape({
  importId: uuidSchema,
  fileName: buildTextSchema(MAX_FILE_NAME_LENGTH),
  replacements: buildListSchema(
    object({ transactionId: recordIdSchema, externalId: string().required().max(MAX_EXTERNAL_ID_LENGTH) }),
    MAX_MISSING_ROW_COUNT,
  ).required(),
});

const monthPeriodSchema = object({
  type: string()
    .required()
    .oneOf(['month'] as const),
  month: string()
    .required()
    .matches(/^\d{4}-(0[1-9]|1[0-2])$/),
});

const unboundedScopeSchema = object({
  type: string()
    .required()
    .oneOf(['all', 'changed'] as const),
});

const taxYearPeriodSchema = object({
  type: string()
    .required()
    .oneOf(['taxYear'] as const),
  taxYear: number().required().integer().min(1000).max(9999),
});

export const exportTransactionsSchema = companyRequestSchema.shape({
  scope: lazy(scope => (scope?.type === 'month' ? monthPeriodSchema : unboundedScopeSchema)),
  cursor: object({
    id: recordIdSchema,
    date: calendarDateSchema.nullable(),
    updatedAt: number().required().min(0).max(MAX_TIMESTAMP_MS),
    startedAt: number().required().min(0),
  })
    .nullable()
    .default(null),
});

export const confirmLedgerExportSchema = companyRequestSchema.shape({
  startedAt: number().required().min(0),
});

export const exportDocumentsSchema = companyRequestSchema.shape({
  period: lazy(period => (period?.type === 'month' ? monthPeriodSchema : taxYearPeriodSchema)),
});
