import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative Lucide icon in a theme color. The control around it carries the label. */
export const Icon = memo(function ThemedIcon({
  icon: Glyph,
  size = 20,
  color = 'textSecondary',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Glyph aria-hidden size={size} color={colors[color]} strokeWidth={strokeWidth} style={styles.icon} />
  );
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
