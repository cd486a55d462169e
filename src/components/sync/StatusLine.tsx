import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface StatusLineProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
  /** Says what the icon means, where the text alone does not. */
  accessibilityLabel?: string;
}

/** A small icon and a caption, such as a clock and "Pending". */
export function StatusLine({
  icon,
  text,
  color = 'textSecondary',
  accessibilityLabel,
}: StatusLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={14} color={color} />
      <AppText variant="caption" color={color} aria-label={accessibilityLabel} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
