import { useEffect, useRef, useState } from 'react';
import { getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import { useDependencies } from './useDependencies';
import { useErrorMessage } from './useErrorMessage';
import { useExclusiveAction } from './useExclusiveAction';
import { useFeedback } from './useFeedback';

export interface ServerActionError extends ErrorDetails {
  /** In the user's words. */
  message: string;
}

export interface ServerAction {
  /** Never rejects. A call is ignored while another is running. */
  runAction: (action: () => Promise<void>) => Promise<void>;
  isRunning: boolean;
  error: ServerActionError | null;
  clearError: () => void;
}

/**
 * Runs a change that needs a connection. A failure becomes `error` while `hasInlineError` holds, and
 * otherwise a toast, as it does once the component is unmounted.
 */
export function useServerAction({ hasInlineError = false } = {}): ServerAction {
  const { haptics } = useDependencies();
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ServerActionError | null>(null);
  const hasInlineErrorRef = useRef(false);

  useEffect(() => {
    hasInlineErrorRef.current = hasInlineError;
    return () => {
      hasInlineErrorRef.current = false;
    };
  }, [hasInlineError]);

  function reportError(details: ErrorDetails): void {
    const message = getErrorMessage(details);
    if (hasInlineErrorRef.current) {
      haptics.playError();
      setError({ ...details, message });
    } else {
      showError(message);
    }
  }

  const runAction = useExclusiveAction(async (action: () => Promise<void>) => {
    setError(null);
    setIsRunning(true);
    try {
      await action();
    } catch (actionError) {
      reportError(getErrorDetails(actionError));
    } finally {
      setIsRunning(false);
    }
  });

  return { runAction, isRunning, error, clearError: () => setError(null) };
}
