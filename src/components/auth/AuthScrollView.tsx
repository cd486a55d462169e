import { useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView, StyleProp, ViewStyle } from 'react-native';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { createStyles } from '../../theme/createStyles';
import { useReducedMotion } from '../../theme/useReducedMotion';
import { ScreenScrollView } from '../common/ScreenScrollView';

interface AuthScrollViewProps {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** Keeps its end above the keyboard, because the field, its error and the action come last. */
export function AuthScrollView({ children, contentStyle }: AuthScrollViewProps): ReactElement {
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardVisible();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);

  function handleResize(): void {
    if (isKeyboardVisible) {
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
  }

  return (
    <ScreenScrollView
      ref={scrollViewRef}
      contentContainerStyle={[styles.content, contentStyle]}
      onLayout={handleResize}
      onContentSizeChange={handleResize}
    >
      {children}
    </ScreenScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.sm },
}));
