import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { createStyles } from '../../theme/createStyles';
import { IconButton } from '../common/IconButton';
import {
  applyPan,
  applyZoom,
  IDENTITY_TRANSFORM,
  MAX_SCALE,
  MIN_SCALE,
  type Point,
  type Size,
  type ZoomTransform,
} from './zoomTransform';

const BUTTON_ZOOM_FACTOR = 1.6;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const MAX_TAP_DISTANCE = 24;

/** Zooms by pinch, double tap or buttons, and pans while zoomed. */
export function ZoomableView({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const viewportRef = useRef<Size>({ width: 0, height: 0 });
  const transformRef = useRef(IDENTITY_TRANSFORM);
  const [scale] = useState(() => new Animated.Value(MIN_SCALE));
  const [translation] = useState(() => new Animated.ValueXY());

  function setTransform(transform: ZoomTransform): void {
    transformRef.current = transform;
    scale.setValue(transform.scale);
    translation.setValue(transform);
  }

  function zoomContent(factor: number, focalPoint?: Point): void {
    const viewport = viewportRef.current;
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    setTransform(applyZoom(transformRef.current, factor, focalPoint ?? center, viewport));
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => zoomContent(scaleChange, { x: focalX, y: focalY }),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setTransform(applyPan(transformRef.current, { x: changeX, y: changeY }, viewportRef.current)),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: point =>
      zoomContent(transformRef.current.scale > MIN_SCALE ? 1 / MAX_SCALE : DOUBLE_TAP_ZOOM_FACTOR, point),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  return (
    <GestureHandlerRootView style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          style={styles.container}
          onLayout={event => {
            viewportRef.current = event.nativeEvent.layout;
          }}
        >
          <Animated.View
            style={[styles.content, { transform: [...translation.getTranslateTransform(), { scale }] }]}
          >
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          variant="soft"
          icon={ZoomOut}
          accessibilityLabel={t('viewer.zoomOut')}
          onPress={() => zoomContent(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          variant="soft"
          icon={ZoomIn}
          accessibilityLabel={t('viewer.zoomIn')}
          onPress={() => zoomContent(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
}));
