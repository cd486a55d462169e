import {
  array,
  string,
  ValidationError,
  type AnyObject,
  type ArraySchema,
  type Schema,
  type StringSchema,
} from 'yup';
import { isCalendarDate } from './dates';
import { DomainError } from './errors';
import { RECORD_ID_PATTERN } from './records/types';

// Each message is a key of the app's `validation` namespace, so one schema serves a form and its callable.
export type ValidationMessage =
  'required' | 'tooLong' | 'invalidDate' | 'invalidEmail' | 'invalidAmount' | 'invalidYear' | 'invalidId';

/** An id that the phone chooses. */
export const uuidSchema = string()
  .required('required')
  .matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'invalidId');

/** The id of an existing record. */
export const recordIdSchema = string().required('required').matches(RECORD_ID_PATTERN, 'invalidId');

export const calendarDateSchema = string()
  .required('required')
  .test({ name: 'calendarDate', message: 'invalidDate', skipAbsent: true, test: isCalendarDate });

export const emailSchema = string()
  .trim()
  .lowercase()
  .required('required')
  .max(254, 'tooLong')
  .email('invalidEmail');

/** Trimmed text that may be empty. */
export function buildTextSchema(maxLength: number): StringSchema<string> {
  return string().trim().defined('required').max(maxLength, 'tooLong');
}

/** Text for one line, such as a name. Pasted line breaks and runs of spaces become one space. */
export function buildLineSchema(maxLength: number): StringSchema<string> {
  return buildTextSchema(maxLength).transform((text: string | null) => text && text.replace(/\s+/g, ' '));
}

/** yup casts every element before it checks the length, so a longer list is first cut to `maxLength + 1`. */
export function buildListSchema<Element>(
  elementSchema: Schema<Element>,
  maxLength: number,
): ArraySchema<Element[] | undefined, AnyObject> {
  return array(elementSchema)
    .transform((list: unknown) => (Array.isArray(list) ? list.slice(0, maxLength + 1) : list))
    .max(maxLength, 'tooLong');
}

/** Returns `input` cast by `schema`, without unknown fields, or throws an `invalid-request` DomainError. */
export function parseInput<Output>(schema: Schema<Output>, input: unknown): Output {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup's trim() and lowercase() throw on an object or an array, before its type check runs.
    // That check overflows the stack when it prints a deeply nested value.
    if (error instanceof TypeError || error instanceof RangeError) {
      throw new DomainError('invalid-request', 'field=request has a value of the wrong type', {
        field: 'request',
      });
    }
    if (!ValidationError.isError(error)) {
      throw error;
    }
    // yup's own messages quote the value, which can be a secret or megabytes long.
    const field = error.path || 'request';
    throw new DomainError('invalid-request', `field=${field} failed validation rule=${error.type}`, {
      field,
    });
  }
}
