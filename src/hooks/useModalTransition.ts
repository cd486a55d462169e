import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Platform, type ModalProps } from 'react-native';
import { useReducedMotion } from '../theme/useReducedMotion';
import { useTheme } from '../theme/useTheme';
import { useIsAppCovered } from './useIsAppCovered';

// iOS sends no `onDismiss` for a modal that it failed to present.
const DISMISS_TIMEOUT_MS = 250;

/** `open` includes the exit animation. `dismissing` lasts until iOS has removed the native modal. */
type ModalPhase = 'initial' | 'open' | 'dismissing' | 'dismissed';

interface ModalTransition {
  /** Animates from 0 (hidden) to 1 (shown). */
  progress: Animated.Value;
  /** False while the `Modal` does not need to be rendered. */
  isMounted: boolean;
  modalProps: ModalProps;
}

/** Animates a transparent `Modal`, and calls `onDismissed` once another modal or a picker can be presented. */
export function useModalTransition(isVisible: boolean, onDismissed?: () => void): ModalTransition {
  const { durationMs } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isAppCovered = useIsAppCovered();
  const [progress] = useState(() => new Animated.Value(0));
  const [phase, setPhase] = useState<ModalPhase>('initial');
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  // A modal that opened now would be presented above the lock's cover.
  if (isVisible && phase !== 'open' && !isAppCovered) {
    setPhase('open');
  }

  useEffect(() => {
    if (phase !== 'open') {
      return undefined;
    }
    const duration = isVisible ? durationMs.normal : durationMs.fast;
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isVisible) {
        setPhase(Platform.OS === 'ios' ? 'dismissing' : 'dismissed');
      }
    });
    return () => animation.stop();
  }, [durationMs, isMotionReduced, isVisible, phase, progress]);

  useEffect(() => {
    if (phase !== 'dismissing') {
      return undefined;
    }
    const timeout = setTimeout(() => setPhase('dismissed'), DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [phase]);

  useEffect(() => {
    if (phase === 'dismissed') {
      notifyDismissed();
    }
  }, [phase]);

  return {
    progress,
    isMounted: phase === 'open' || phase === 'dismissing',
    modalProps: {
      visible: phase === 'open',
      transparent: true,
      animationType: 'none',
      statusBarTranslucent: true,
      navigationBarTranslucent: true,
      onDismiss: () => setPhase('dismissed'),
    },
  };
}
