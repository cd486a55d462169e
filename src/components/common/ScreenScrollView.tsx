import { useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { createStyles } from '../../theme/createStyles';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: RefObject<ScrollView | null>;
}

/** The scrolling content of a screen or a sheet, with the standard padding and gap. It reveals a focused input. */
export function ScreenScrollView({
  ref,
  onScroll,
  contentContainerStyle,
  ...scrollViewProps
}: ScreenScrollViewProps): ReactElement {
  const styles = useStyles();
  const localRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? localRef;
  const trackScrollOffset = useScrollToFocusedInput(scrollViewRef);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      {...scrollViewProps}
      ref={scrollViewRef}
      onScroll={event => {
        trackScrollOffset(event);
        onScroll?.(event);
      }}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const useStyles = createStyles(({ layout, spacing }) => ({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: layout.screenPadding,
    paddingBottom: layout.scrollEndPadding,
  },
}));
