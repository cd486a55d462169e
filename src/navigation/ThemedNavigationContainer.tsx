import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '../theme/useTheme';

export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactElement {
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
