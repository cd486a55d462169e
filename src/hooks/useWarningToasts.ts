import { useEffect } from 'react';
import { warningDismissed } from '../store/warningsSlice';
import { useAppSelector } from './useAppSelector';
import { useErrorMessage } from './useErrorMessage';
import { useFeedback } from './useFeedback';
import { useIsAppCovered } from './useIsAppCovered';
import { useRuntime } from './useRuntime';

const WARNING_DURATION_MS = 5000;

/** Shows each warning of background synchronization as a toast, one after the other. */
export function useWarningToasts(): void {
  const { store } = useRuntime();
  const warning = useAppSelector(state => state.warnings[0]);
  const { showInfo } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const isAppCovered = useIsAppCovered();

  useEffect(() => {
    if (!warning || isAppCovered) {
      return undefined;
    }
    showInfo(getErrorMessage(warning));
    const timer = setTimeout(() => store.dispatch(warningDismissed()), WARNING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [warning, isAppCovered, store, showInfo, getErrorMessage]);
}
