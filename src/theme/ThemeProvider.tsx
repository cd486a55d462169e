import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Appearance, StatusBar, useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME } from './theme';
import { ReducedMotionContext } from './useReducedMotion';
import { ThemeContext } from './useTheme';

export type AppearanceSetting = 'system' | 'light' | 'dark';

interface ThemeProviderProps {
  appearance: AppearanceSetting;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemColorScheme : appearance) === 'dark';
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    // The keyboard and the system's pickers follow this override. Not every renderer implements it.
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
}
