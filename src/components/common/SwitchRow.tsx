import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { useTheme } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 25;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading' | 'isDisabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { durationMs } = useTheme();
  const duration = useReducedMotion() ? 0 : durationMs.fast;
  const thumbOffset = value ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    const animation = Animated.timing(translateX, { toValue: thumbOffset, duration, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [duration, thumbOffset, translateX]);

  return (
    <ListRow
      {...rowProps}
      role="switch"
      accessibilityLabel={rowProps.title}
      titleLines={0}
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.primaryFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));
