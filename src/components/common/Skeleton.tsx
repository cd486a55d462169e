import type { ReactElement } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder shape. Put a screen's shapes in a `SkeletonGroup`. */
export function Skeleton({ width, height = 12, radius, style }: SkeletonProps): ReactElement {
  const theme = useTheme();
  const borderRadius = radius ?? theme.radius.card;

  return (
    <View style={[{ width, height, borderRadius, backgroundColor: theme.colors.surfaceMuted }, style]} />
  );
}
