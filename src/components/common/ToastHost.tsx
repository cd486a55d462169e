import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ToastType } from '../../hooks/useFeedback';
import { useIsAppCovered } from '../../hooks/useIsAppCovered';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: params => (
    <ToastCard {...params} leading={<IconTile icon={Check} tone="success" size="small" />} />
  ),
  error: params => (
    <ToastCard {...params} leading={<IconTile icon={CircleAlert} tone="danger" size="small" />} />
  ),
  info: params => <ToastCard {...params} leading={<IconTile icon={Info} tone="primary" size="small" />} />,
};

/** Renders the toasts of `useFeedback`. Mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} />;
}

interface ToastCardProps extends ToastConfigParams<{ hasAction?: boolean }> {
  leading: ReactElement;
}

function ToastCard({ text1, isVisible, onPress, props, leading }: ToastCardProps): ReactElement | null {
  const styles = useStyles();
  const isAppCovered = useIsAppCovered();
  useAnnouncement(isVisible && !isAppCovered ? text1 : null);

  if (!text1) {
    return null;
  }

  // The library keeps a dismissed toast mounted off screen, so it is hidden from screen readers here.
  return (
    <View aria-hidden={!isVisible} style={styles.container}>
      <PressableScale
        role={props.hasAction ? 'button' : 'alert'}
        disabled={!isVisible}
        onPress={onPress}
        style={styles.card}
      >
        {leading}
        <AppText variant="bodyMedium" style={styles.text}>
          {text1}
        </AppText>
        {props.hasAction && <Icon icon={ChevronRight} size={18} />}
      </PressableScale>
    </View>
  );
}

const useStyles = createStyles(({ colors, layout, radius, shadows, spacing }) => ({
  container: { width: '100%', maxWidth: 560, paddingHorizontal: layout.screenPadding },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  text: { flex: 1 },
}));
