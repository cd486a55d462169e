import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS, toCalendarDate } from '@footing/domain/dates';
import type { CalendarDate } from '@footing/domain/records/types';
import { useDependencies } from './useDependencies';

/** The phone's date, kept current past midnight. Each use runs a timer, so a list passes it to its rows. */
export function useToday(): CalendarDate {
  const { clock, lifecycle } = useDependencies();
  const subscribeToTime = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, MINUTE_MS);
      const unsubscribe = lifecycle.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribeToTime, () => toCalendarDate(clock.getTime()));
}
