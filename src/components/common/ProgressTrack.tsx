import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';

export const PROGRESS_BAR_HEIGHT = 6;

export interface ProgressProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** The background and the accessibility value of a progress bar. `children` draws the filled part. */
export function ProgressTrack({
  progress,
  accessibilityLabel,
  style,
  children,
}: ProgressProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={[styles.track, style]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: {
    height: PROGRESS_BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
}));
