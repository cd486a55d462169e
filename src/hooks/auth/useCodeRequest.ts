import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import type { EpochMs } from '@footing/domain/records/types';
import { useCallable } from '../useCallable';
import { useDependencies } from '../useDependencies';
import { useExclusiveAction } from '../useExclusiveAction';

export interface SentCode {
  email: string;
  /** When another code can be requested, on the phone's clock. */
  resendAt: EpochMs;
}

interface CodeRequest {
  sendCode: (email: string) => Promise<void>;
  isSending: boolean;
  error: ErrorDetails | null;
  clearError: () => void;
}

/** Asks the server to mail a sign-in code. `onSent` is not called once the user has left the screen. */
export function useCodeRequest(onSent: (sentCode: SentCode) => void): CodeRequest {
  const callFunction = useCallable();
  const navigation = useNavigation();
  const { clock, haptics } = useDependencies();
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<ErrorDetails | null>(null);

  const sendCode = useExclusiveAction(async (email: string) => {
    setError(null);
    setIsSending(true);
    try {
      const { resendDelaySeconds } = await callFunction('requestCode', { email });
      if (navigation.isFocused()) {
        onSent({ email, resendAt: clock.getTime() + resendDelaySeconds * 1000 });
      }
    } catch (requestError) {
      haptics.playError();
      setError(getErrorDetails(requestError));
    } finally {
      setIsSending(false);
    }
  });

  return { sendCode, isSending, error, clearError: () => setError(null) };
}
