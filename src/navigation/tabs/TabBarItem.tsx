import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { PressableScale, type PressableScaleProps } from '../../components/common/PressableScale';

const TAB_BAR_ITEM_HEIGHT = 52;
const NARROW_WINDOW_WIDTH = 360;

interface TabBarItemProps extends PressableScaleProps {
  label: string;
}

/** Like the system's tab bar, it keeps its text size and shows an enlarged label on a long press. */
export function TabBarItem({ label, children, ...pressableProps }: TabBarItemProps): ReactElement {
  const isActive = pressableProps['aria-selected'];
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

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
        style={[styles.label, isNarrow && styles.narrowLabel, isActive && styles.activeLabel]}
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
    gap: 3,
    paddingBottom: 3,
  },
  // Wider than the item on a 320-point screen, where the longest label would otherwise wrap.
  label: { width: 76, pointerEvents: 'none' },
  narrowLabel: { fontSize: 10 },
  activeLabel: { fontWeight: '600' },
});
