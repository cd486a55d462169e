import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import type { FilterOption } from './types';

const TRACK_PADDING = 3;
/** With larger text, a label would break inside a word on a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value> {
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View role="tablist" style={[styles.track, style]}>
      {options.map(({ value: optionValue, label, count }) => {
        const isSelected = optionValue === value;
        return (
          <PressableScale
            key={optionValue}
            role="tab"
            aria-selected={isSelected}
            hitSlop={TRACK_PADDING}
            onPress={() => onChange(optionValue)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}
            >
              {count ? t('labelWithCount', { label, count }) : label}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark, layout, radius, shadows, spacing }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: isDark ? colors.surface : colors.border,
  },
  segment: {
    flex: 1,
    minHeight: layout.touchTarget - 2 * TRACK_PADDING,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
  // The selected segment is lighter than the track in both appearances.
  selected: { backgroundColor: isDark ? colors.border : colors.surface, boxShadow: shadows.control },
  label: { fontSize: 14 },
}));
