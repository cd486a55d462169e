import { StyleSheet } from 'react-native';
import { memoizeByKey } from '../utils/memoizeByKey';
import type { Theme } from './theme';
import { useTheme } from './useTheme';

/** Returns a `useStyles` hook. The style sheet is built on first use, once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const getStyles = memoizeByKey((theme: Theme) => StyleSheet.create<Styles>(buildStyles(theme)));

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
