import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { BrandGradient } from './BrandGradient';

interface GradientCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A screen's main call to action. Text on it uses `onPrimary`, and tiles on it use `gradientTile`. */
export function GradientCard({ children, style }: GradientCardProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.card, style]}>
      <BrandGradient />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, shadows, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.brand,
    boxShadow: shadows.raised,
  },
}));
