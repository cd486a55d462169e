import { ValidationError, type Schema } from 'yup';

/** Validates a single field that is not part of a form. Returns the schema's message, or undefined if `value` passes. */
export function findValidationMessage(schema: Schema, value: unknown): string | undefined {
  try {
    schema.validateSync(value);
    return undefined;
  } catch (error) {
    if (ValidationError.isError(error)) {
      return error.message;
    }
    throw error;
  }
}
