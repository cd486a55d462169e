import { ValidationError } from 'yup';
import { formatDecimalAmount, parseAmountCents, type DecimalSeparator } from '../money';
import { DETAIL_FIELDS_BY_KIND, EMPTY_DETAILS, type DetailField, type DetailsInput } from './detailFields';
import { documentDetailsSchema } from './schemas';
import type { DocumentDetails, DocumentKind } from './types';

/** Each value is a key of the `validation` namespace. */
export type DetailErrors = Partial<Record<DetailField, string>>;

export interface ParsedDetails {
  /** A field is null when it is empty, invalid or not one of the kind's fields. */
  details: DocumentDetails;
  errors: DetailErrors;
  isValid: boolean;
}

function parseAmount(text: string, decimalSeparator: DecimalSeparator): number | null {
  const result = parseAmountCents(text, { decimalSeparator });
  if (result.isValid) {
    return result.amountCents;
  }
  return result.cause === 'empty' ? null : NaN;
}

export function parseDetailsInput(
  kind: DocumentKind,
  input: DetailsInput,
  decimalSeparator: DecimalSeparator,
): ParsedDetails {
  const values: DocumentDetails = {
    vendor: input.vendor.trim() || null,
    amountCents: parseAmount(input.amountCents, decimalSeparator),
    billDate: input.billDate,
    dueDate: input.dueDate,
    taxYear: input.taxYear.trim() === '' ? null : Number(input.taxYear),
    note: input.note.trim() || null,
  };
  let details = EMPTY_DETAILS;
  const errors: DetailErrors = {};
  for (const field of DETAIL_FIELDS_BY_KIND[kind]) {
    try {
      details = { ...details, [field]: documentDetailsSchema.validateSyncAt(field, values) };
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      errors[field] = error.message;
    }
  }
  return { details, errors, isValid: Object.keys(errors).length === 0 };
}

export function toDetailsInput(details: DocumentDetails, decimalSeparator: DecimalSeparator): DetailsInput {
  const { vendor, amountCents, billDate, dueDate, taxYear, note } = details;
  return {
    vendor: vendor ?? '',
    amountCents: amountCents === null ? '' : formatDecimalAmount(amountCents, decimalSeparator),
    billDate,
    dueDate,
    taxYear: taxYear === null ? '' : String(taxYear),
    note: note ?? '',
  };
}
