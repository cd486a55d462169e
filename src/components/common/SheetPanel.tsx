import { memo, type ReactElement, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDragToClose } from '../../hooks/useDragToClose';
import { createStyles } from '../../theme/createStyles';
import { AppText } from './AppText';
import { ScreenScrollView } from './ScreenScrollView';
import type { SheetProps } from './types';

export interface SheetPanelProps extends SheetProps {
  title?: string;
  /** An explanation under the title. */
  text?: string;
  children?: ReactNode;
  /** Buttons that stay visible under the scrolling content. */
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to `children`, for a virtualized list. */
  isFullHeight?: boolean;
}

function Panel({
  title,
  text,
  children,
  footer,
  isFullHeight = false,
  onClose,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { dragOffset, panHandlers } = useDragToClose(onClose);

  const content = (
    <>
      {text ? (
        <AppText color="textSecondary" style={styles.text}>
          {text}
        </AppText>
      ) : null}
      {children}
    </>
  );

  return (
    <Animated.View
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { paddingBottom, transform: [{ translateY: dragOffset }] },
      ]}
    >
      <View {...panHandlers} style={styles.header}>
        <View style={styles.handle} />
        {title ? (
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {title}
          </AppText>
        ) : null}
      </View>
      {isFullHeight ? (
        <View style={[styles.content, styles.fullHeight]}>{content}</View>
      ) : (
        <ScreenScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, styles.scrollContent]}
        >
          {content}
        </ScreenScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

/** The visible part of a `BottomSheet`. It keeps its last content while it closes, after its owner has cleared it. */
export const SheetPanel = memo(Panel, (_previousProps, nextProps) => !nextProps.isVisible);

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  fullHeight: { flex: 1 },
  header: { gap: 14, paddingHorizontal: 18, paddingTop: 10, paddingBottom: spacing.sm },
  handle: {
    width: 36,
    height: 5,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  scrollContent: { paddingBottom: spacing.md },
  text: { marginTop: -spacing.xs, paddingHorizontal: 2 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
