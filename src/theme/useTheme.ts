import { createContext, useContext } from 'react';
import { LIGHT_THEME, type Theme } from './theme';

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
