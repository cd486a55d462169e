import { useCallback, useEffect, useRef } from 'react';

interface DeferredAction {
  /** Stores `action` and closes the sheet. */
  closeWithAction: (action: () => void) => void;
  /** Pass as the sheet's `onDismissed`. */
  runDeferredAction: () => void;
}

/** Holds an action until its sheet is dismissed, since iOS presents no modal or picker during a dismissal. */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const actionRef = useRef<(() => void) | null>(null);

  const closeWithAction = useCallback(
    (action: () => void) => {
      actionRef.current = action;
      onClose();
    },
    [onClose],
  );

  const runDeferredAction = useCallback(() => {
    const action = actionRef.current;
    actionRef.current = null;
    action?.();
  }, []);

  // A sheet that is unmounted while it closes reports no dismissal, and the user's choice must not be lost.
  useEffect(() => runDeferredAction, [runDeferredAction]);

  return { closeWithAction, runDeferredAction };
}
