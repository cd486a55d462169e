import { useEffect, useReducer } from 'react';
import type { EpochMs } from '@footing/domain/records/types';
import { useDependencies } from '../useDependencies';

/** Returns the seconds until `endAt`. It reads the clock, because timers pause while the mail app is open. */
export function useCountdown(endAt: EpochMs): number {
  const { clock } = useDependencies();
  const [, countTick] = useReducer((tickCount: number) => tickCount + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil((endAt - clock.getTime()) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(countTick, 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  return remainingSeconds;
}
