import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { createStyles } from '../../theme/createStyles';
import type { Tone } from '../../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './IconTile';
import type { LabeledAction } from './types';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text?: string;
  action?: LabeledAction;
  /** Takes only the height that it needs, for use in a card or a sheet. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  icon,
  tone = 'primary',
  title,
  text,
  action,
  isCompact = false,
  style,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const expandedStyle = [styles.expanded, isNarrow && styles.expandedNarrow];

  return (
    <View style={[styles.container, isCompact ? styles.compact : expandedStyle, style]}>
      <IconTile icon={icon} tone={tone} size="large" />
      <View style={styles.message}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {text ? (
          <AppText color="textSecondary" align="center">
            {text}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} variant="soft" style={styles.action} />}
    </View>
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  container: { alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  compact: { padding: layout.cardPadding },
  // The larger bottom padding lifts the content to the optical center.
  expanded: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xxl, paddingBottom: 72 },
  expandedNarrow: { paddingTop: spacing.md },
  message: { maxWidth: 310, gap: 6 },
  action: { minWidth: 140 },
}));
