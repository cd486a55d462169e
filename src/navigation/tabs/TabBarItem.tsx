import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { PressableScale, type PressableScaleProps } from '../../components/common/PressableScale';
import { TYPOGRAPHY } from '../../theme/typography';

const TAB_BAR_ITEM_HEIGHT = 52;
const LABEL_LINE_HEIGHT = 18;
const MAX_LABEL_SCALE = 1.3;
/** The narrowest window in which the five labels fit at their default size. */
const DEFAULT_LABELS_WIDTH = 345;

interface TabBarItemProps extends PressableScaleProps {
  label: string;
}

/** The label follows the system's text size as far as five labels fit. iOS enlarges it on a long press. */
export function TabBarItem({ label, children, ...pressableProps }: TabBarItemProps): ReactElement {
  const isActive = pressableProps['aria-selected'];
  const { width, fontScale } = useWindowDimensions();
  const labelScale = Math.min(fontScale, width / DEFAULT_LABELS_WIDTH, MAX_LABEL_SCALE);
  const fontSize = TYPOGRAPHY.tabLabel.fontSize * labelScale;

  return (
    <PressableScale
      {...pressableProps}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.item}
    >
      {children}
      <AppText
        variant="tabLabel"
        color={isActive ? 'primary' : 'textSecondary'}
        align="center"
        allowFontScaling={false}
        style={[styles.label, { fontSize }, isActive && styles.activeLabel]}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  item: {
    flex: 1,
    height: TAB_BAR_ITEM_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 1,
    paddingBottom: 1,
  },
  // Wider than the item, in which the longest label would wrap.
  label: { width: 100, lineHeight: LABEL_LINE_HEIGHT, pointerEvents: 'none' },
  activeLabel: { fontWeight: '600' },
});
