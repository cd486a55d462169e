import { object } from 'yup';
import { MAX_DISPLAY_NAME_LENGTH } from '../limits';
import { buildLineSchema, recordIdSchema } from '../validation';

export const profileNameSchema = object({
  displayName: buildLineSchema(MAX_DISPLAY_NAME_LENGTH).required('required'),
});

export const accountStatusSchema = object({ userId: recordIdSchema });
