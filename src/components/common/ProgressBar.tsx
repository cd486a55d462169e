import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../theme/theme';
import { useTheme } from '../../theme/useTheme';
import { PROGRESS_BAR_HEIGHT, ProgressTrack, type ProgressProps } from './ProgressTrack';

export function ProgressBar({
  tone = 'primary',
  ...trackProps
}: ProgressProps & { tone?: Tone }): ReactElement {
  const backgroundColor = useTheme().colors[TONE_COLORS[tone].foreground];

  return (
    <ProgressTrack {...trackProps}>
      <View style={[styles.fill, { width: `${trackProps.progress * 100}%`, backgroundColor }]} />
    </ProgressTrack>
  );
}

const styles = StyleSheet.create({
  fill: { height: PROGRESS_BAR_HEIGHT, borderRadius: PROGRESS_BAR_HEIGHT / 2 },
});
