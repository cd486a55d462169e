import { array, object } from 'yup';
import { MAX_READ_MARKER_COUNT } from '../comments/readMarkers';
import { recordIdSchema } from '../validation';

export const markMessagesReadSchema = object({
  messageIds: array(recordIdSchema).max(MAX_READ_MARKER_COUNT).required(),
});
