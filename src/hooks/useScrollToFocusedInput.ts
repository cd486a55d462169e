import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

/** Leaves room for the field's error message. */
const INPUT_MARGIN = 40;
/** Android reports the keyboard before `KeyboardAvoidingView` has resized the scroll view. */
const LAYOUT_DELAY_MS = 100;

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

/** Scrolls the focused input into view when the keyboard opens. Returns the scroll view's `onScroll`. */
export function useScrollToFocusedInput(scrollViewRef: RefObject<ScrollView | null>): ScrollHandler {
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    function scrollToFocusedInput(): void {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollViewRef.current?.getNativeScrollRef();
      if (!input || !viewport) {
        return;
      }
      viewport.measure((_x, _y, _width, viewportHeight) => {
        input.measureLayout(
          viewport,
          (_left, inputTop, _inputWidth, inputHeight) => {
            const minimumOffset = inputTop + inputHeight + INPUT_MARGIN - viewportHeight;
            if (scrollOffsetRef.current < minimumOffset) {
              scrollViewRef.current?.scrollTo({ y: minimumOffset });
            }
          },
          // Measuring fails for an input outside this scroll view, which needs no scrolling.
          () => undefined,
        );
      });
    }

    let timeout: ReturnType<typeof setTimeout> | undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      clearTimeout(timeout);
      timeout = setTimeout(scrollToFocusedInput, LAYOUT_DELAY_MS);
    });
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [scrollViewRef]);

  return event => {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  };
}
