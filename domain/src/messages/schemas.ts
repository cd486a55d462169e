import { object } from 'yup';
import { MAX_READ_MARKER_COUNT } from '../comments/readMarkers';
import { buildListSchema, recordIdSchema } from '../validation';

export const markMessagesReadSchema = object({
  messageIds: buildListSchema(recordIdSchema, MAX_READ_MARKER_COUNT).required(),
});
