import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from '../theme/useReducedMotion';

interface StackOptions {
  screenOptions: StackNavigationOptions;
  /** For a form that is left with Cancel. */
  formOptions: StackNavigationOptions;
}

export function useStackOptions(): StackOptions {
  const isMotionReduced = useReducedMotion();
  const screenOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };
  return isMotionReduced
    ? { screenOptions: { ...screenOptions, animation: 'none' }, formOptions: {} }
    : { screenOptions, formOptions: { animation: 'slide_from_bottom', gestureEnabled: false } };
}
