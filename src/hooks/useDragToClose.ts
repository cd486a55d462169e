import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';

const RESET_DURATION_MS = 240;
const CLOSE_DISTANCE = 80;
/** Points per millisecond. */
const CLOSE_VELOCITY = 0.8;

interface DragToClose {
  /** The downward distance of the drag in points. */
  dragOffset: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

/** Calls `onClose` after a long or fast downward drag. */
export function useDragToClose(onClose: () => void): DragToClose {
  // A new responder would lose the gesture in progress, so the one responder reads the callback from a ref.
  const onCloseRef = useRef(onClose);
  useEffect(() => {
    onCloseRef.current = onClose;
  }, [onClose]);

  const [dragToClose] = useState(() => {
    const dragOffset = new Animated.Value(0);

    function resetOffset(): void {
      Animated.timing(dragOffset, { toValue: 0, duration: RESET_DURATION_MS, useNativeDriver: true }).start();
    }

    const { panHandlers } = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dy }) => dragOffset.setValue(Math.max(dy, 0)),
      onPanResponderTerminate: resetOffset,
      onPanResponderRelease: (_, { dy, vy }) => {
        // The offset is always reset, because the owner can refuse to close, as it does during a save.
        resetOffset();
        if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) {
          onCloseRef.current();
        }
      },
    });
    return { dragOffset, panHandlers };
  });

  return dragToClose;
}
