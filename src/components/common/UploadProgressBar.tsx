import type { ReactElement } from 'react';
import Bar from 'react-native-progress/Bar';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { useTheme } from '../../theme/useTheme';
import { PROGRESS_BAR_HEIGHT, ProgressTrack, type ProgressProps } from './ProgressTrack';

/** A progress bar that animates between the values that a transfer reports. */
export function UploadProgressBar(props: ProgressProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <ProgressTrack {...props}>
      <Bar
        progress={props.progress}
        animated={!isMotionReduced}
        width={null}
        height={PROGRESS_BAR_HEIGHT}
        borderWidth={0}
        color={colors.primary}
        useNativeDriver
      />
    </ProgressTrack>
  );
}
