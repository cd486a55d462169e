import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBannerBottom } from '../../hooks/useBannerBottom';
import type { ToastType } from '../../hooks/useFeedback';
import { useIsAppCovered } from '../../hooks/useIsAppCovered';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';

/** Keeps a toast below the header, whose Back and Cancel buttons stay within reach. */
const HEADER_CLEARANCE = 62;
const BANNER_GAP = 8;

type ToastParams = ToastConfigParams<{ hasAction?: boolean }>;

const TOAST_CONFIG: Record<ToastType, ToastConfig[string]> = {
  success: params => <SuccessToast {...params} />,
  error: params => (
    <CardToast {...params} leading={<IconTile icon={CircleAlert} tone="danger" size="small" />} />
  ),
  info: params => <CardToast {...params} leading={<IconTile icon={Info} tone="primary" size="small" />} />,
};

/** Renders the toasts of `useFeedback`. Mount it once, after the navigator. */
export function ToastHost(): ReactElement {
  // The library keeps a shown toast's offset when the insets change, so `ToastContainer` applies them.
  return <Toast config={TOAST_CONFIG} topOffset={0} />;
}

function ToastContainer({
  text1,
  isVisible,
  children,
}: ToastParams & { children: ReactNode }): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingTop = Math.max(insets.top + HEADER_CLEARANCE, useBannerBottom() + BANNER_GAP);
  const isAppCovered = useIsAppCovered();
  useAnnouncement(isVisible && !isAppCovered ? text1 : null);

  // The library keeps a dismissed toast mounted off screen, so it is hidden from screen readers here.
  return text1 ? (
    <View testID="toast" aria-hidden={!isVisible} style={[styles.container, { paddingTop }]}>
      {children}
    </View>
  ) : null;
}

/** Lets touches through, so that it never delays the user's next action. */
function SuccessToast(params: ToastParams): ReactElement {
  const styles = useStyles();

  return (
    <ToastContainer {...params}>
      <View accessible role="alert" style={styles.pill}>
        <Icon icon={CircleCheck} size={18} color="background" />
        <AppText variant="captionStrong" color="background" style={styles.pillText}>
          {params.text1}
        </AppText>
      </View>
    </ToastContainer>
  );
}

function CardToast({ leading, ...params }: ToastParams & { leading: ReactElement }): ReactElement {
  const styles = useStyles();
  const { text1, isVisible, onPress, props } = params;

  return (
    <ToastContainer {...params}>
      <PressableScale
        role={props.hasAction ? 'button' : 'alert'}
        disabled={!isVisible}
        onPress={onPress}
        style={styles.card}
      >
        {leading}
        <AppText variant="bodyMedium" color="background" style={styles.cardText}>
          {text1}
        </AppText>
        {props.hasAction && <Icon icon={ChevronRight} size={18} color="background" />}
      </PressableScale>
    </ToastContainer>
  );
}

const useStyles = createStyles(({ colors, layout, radius, shadows, spacing }) => ({
  container: {
    width: '100%',
    maxWidth: 560,
    paddingHorizontal: layout.screenPadding,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
    boxShadow: shadows.overlay,
    pointerEvents: 'none',
  },
  pillText: { flexShrink: 1 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.card,
    // Inverted, so that it cannot be taken for one of the cards that it covers.
    backgroundColor: colors.text,
    boxShadow: shadows.overlay,
  },
  cardText: { flex: 1 },
}));
