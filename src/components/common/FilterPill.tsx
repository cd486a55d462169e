import type { ReactElement } from 'react';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';
import type { LabeledAction } from './types';

/** Extends the 36-point pill to a 44-point target. */
export const PILL_HIT_SLOP = 4;

interface FilterPillProps extends LabeledAction {
  isSelected?: boolean;
}

export function FilterPill({ label, isSelected = false, onPress }: FilterPillProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableScale
      aria-selected={isSelected}
      hitSlop={PILL_HIT_SLOP}
      onPress={() => onPress()}
      style={[styles.pill, isSelected && styles.selected]}
    >
      <AppText variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors, layout, radius, spacing }) => ({
  pill: {
    minWidth: layout.touchTarget,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
}));
