import type { QueueCountName } from '@footing/domain/staff/workQueue';
import type { Tone } from '../../theme/theme';

export const QUEUE_COUNT_TONES: Record<QueueCountName, Tone> = {
  submitted: 'success',
  answered: 'accent',
  documents: 'primary',
  messages: 'neutral',
  comments: 'neutral',
  overdue: 'danger',
  open: 'warning',
  flagged: 'warning',
};
