import type { EpochMs } from '@footing/domain/records/types';
import type { Clock } from '../../src/platform/device';

/** A running clock that is `offsetMs` ahead of the system's. */
export class OffsetClock implements Clock {
  offsetMs = 0;

  getTime = (): EpochMs => Date.now() + this.offsetMs;
}
