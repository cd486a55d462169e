import { useMemo } from 'react';
import Toast from 'react-native-toast-message';
import { useDependencies } from './useDependencies';

const TOAST_DURATION_MS = { success: 2500, error: 6000, info: 5000 };

export type ToastType = keyof typeof TOAST_DURATION_MS;

export interface Feedback {
  showSuccess(text: string): void;
  showError(text: string): void;
  showInfo(text: string, onPress?: () => void): void;
  hideToast(): void;
}

function showToast(type: ToastType, text: string, onPress?: () => void): void {
  Toast.show({
    type,
    text1: text,
    visibilityTime: TOAST_DURATION_MS[type],
    props: { hasAction: onPress !== undefined },
    onPress: () => {
      Toast.hide();
      onPress?.();
    },
  });
}

/** Reports the result of an action with a toast, which `ToastHost` renders, and a haptic. */
export function useFeedback(): Feedback {
  const { haptics } = useDependencies();

  return useMemo<Feedback>(
    () => ({
      showSuccess(text) {
        haptics.playSuccess();
        showToast('success', text);
      },
      showError(text) {
        haptics.playError();
        showToast('error', text);
      },
      showInfo: (text, onPress) => showToast('info', text, onPress),
      hideToast: () => Toast.hide(),
    }),
    [haptics],
  );
}
