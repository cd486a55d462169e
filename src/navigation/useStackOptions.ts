import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from '../theme/useReducedMotion';

const INSTANT_TRANSITION = { animation: 'timing', config: { duration: 0 } } as const;

// `animation: 'none'` would give a covered screen `display: 'none'`, and its list would then draw every row.
const REDUCED_MOTION_OPTIONS: StackNavigationOptions = {
  animation: 'fade',
  transitionSpec: { open: INSTANT_TRANSITION, close: INSTANT_TRANSITION },
  gestureEnabled: false,
};

interface StackOptions {
  screenOptions: StackNavigationOptions;
  /** For a form that is left with Cancel. */
  formOptions: StackNavigationOptions;
}

export function useStackOptions(): StackOptions {
  const isMotionReduced = useReducedMotion();
  const screenOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
  return isMotionReduced
    ? { screenOptions: { ...screenOptions, ...REDUCED_MOTION_OPTIONS }, formOptions: {} }
    : { screenOptions, formOptions: { animation: 'slide_from_bottom', gestureEnabled: false } };
}
