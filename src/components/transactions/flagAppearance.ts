import type { FlagState } from '@footing/domain/transactions/types';
import type { Tone } from '../../theme/theme';

export const FLAG_TONES: Record<FlagState, Tone> = {
  none: 'neutral',
  flagged: 'warning',
  answered: 'accent',
  resolved: 'success',
};
