import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';

export interface ScreenProps {
  header?: ReactNode;
  /** A padded bar that stays above the keyboard and the bottom inset. */
  footer?: ReactNode;
  /** Set on a tab's screen, where the tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  children?: ReactNode;
  /** Styles the area between the header and the footer, which has no padding of its own. */
  style?: StyleProp<ViewStyle>;
}

/** The root of every screen. It must start at the top of the window, which keyboard avoidance measures from. */
export function Screen({ header, footer, hasTabBar = false, children, style }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { spacing } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const windowBottomInset = useBottomInset();
  const bottomInset = hasTabBar ? 0 : windowBottomInset;

  // Android does not resize an edge-to-edge window for the keyboard, so both platforms need the padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {header}
      <View style={[styles.content, !footer && { marginBottom: bottomInset }, style]}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    gap: 10,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
