import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { SIGN_IN_CODE_LENGTH } from '@footing/domain/auth/signInCode';
import { MINUTE_MS } from '@footing/domain/dates';
import { getErrorDetails, isTransientErrorCode, type ErrorDetails } from '@footing/domain/errors';
import type { EpochMs } from '@footing/domain/records/types';
import { useCallable } from '../useCallable';
import { useDependencies } from '../useDependencies';
import { useExclusiveAction } from '../useExclusiveAction';
import { useSessionActions } from '../useSessionActions';

interface CodeVerification {
  code: string;
  /** Clears the error, and signs in once `code` is complete. */
  enterCode: (code: string) => Promise<void>;
  isVerifying: boolean;
  error: ErrorDetails | null;
  /** When the lockout after too many wrong codes ends, on the phone's clock. 0 without a lockout. */
  unlockAt: EpochMs;
}

/** A refused code is cleared. After any other failure the code stays, so that it can be entered again. */
export function useCodeVerification(email: string): CodeVerification {
  const callFunction = useCallable();
  const { signIn } = useSessionActions();
  const { clock, haptics } = useDependencies();
  const [code, setCode] = useState('');
  const [isVerifying, setIsVerifying] = useState(false);
  const [error, setError] = useState<ErrorDetails | null>(null);
  const [unlockAt, setUnlockAt] = useState(0);
  // A code works once, so its token is kept for a retry in case the connection drops before the sign-in.
  const customTokenRef = useRef<string | null>(null);
  const isFocusedRef = useRef(true);

  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
      };
    }, []),
  );

  async function signInWithCode(completeCode: string): Promise<void> {
    customTokenRef.current ??= (await callFunction('verifyCode', { email, code: completeCode })).customToken;
    // A late response must not replace the session of a user who signed in after this screen was left.
    if (isFocusedRef.current) {
      await signIn(customTokenRef.current);
      haptics.playSuccess();
    }
  }

  const verifyCode = useExclusiveAction(async (completeCode: string) => {
    setIsVerifying(true);
    try {
      await signInWithCode(completeCode);
    } catch (signInError) {
      const details = getErrorDetails(signInError);
      if (customTokenRef.current === null && !isTransientErrorCode(details.code)) {
        setCode('');
      }
      if (details.code === 'sign-in-locked') {
        setUnlockAt(clock.getTime() + Number(details.params.count) * MINUTE_MS);
      }
      haptics.playError();
      setError(details);
    } finally {
      setIsVerifying(false);
    }
  });

  async function enterCode(enteredCode: string): Promise<void> {
    if (isVerifying) {
      return;
    }
    if (enteredCode !== code) {
      customTokenRef.current = null;
    }
    setCode(enteredCode);
    setError(null);
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) {
      await verifyCode(enteredCode);
    }
  }

  return { code, enterCode, isVerifying, error, unlockAt };
}
