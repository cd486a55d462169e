import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { PressableScale } from './PressableScale';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A padded surface that spaces its children. */
export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardProps = { 'aria-label': accessibilityLabel, style: [styles.card, style], children };

  return onPress ? <PressableScale {...cardProps} onPress={() => onPress()} /> : <View {...cardProps} />;
}

const useStyles = createStyles(({ colors, layout, radius, shadows, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: layout.cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
