import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useModalTransition } from '../../hooks/useModalTransition';
import { createStyles } from '../../theme/createStyles';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

const MIN_SCRIM_HEIGHT = 24;

interface BottomSheetProps extends SheetPanelProps {
  /** Called once another sheet or a system picker can be presented. See `useDeferredAction`. */
  onDismissed?: () => void;
}

/** A modal sheet. A tap on the scrim, a downward drag of its header and Android's Back all call `onClose`. */
export function BottomSheet({ onDismissed, ...panelProps }: BottomSheetProps): ReactElement | null {
  const { isVisible, isFullHeight, onClose } = panelProps;
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { progress, isMounted, modalProps } = useModalTransition(isVisible, onDismissed);
  const isClosing = isMounted && !isVisible;

  useEffect(() => {
    if (isClosing) {
      Keyboard.dismiss();
    }
  }, [isClosing]);

  if (!isMounted) {
    return null;
  }

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [windowHeight, 0] });

  return (
    <Modal {...modalProps} onRequestClose={() => onClose()}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.container, isClosing && styles.closing]}
      >
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={() => onClose()}
          style={[
            styles.closeArea,
            { minHeight: insets.top + MIN_SCRIM_HEIGHT },
            isFullHeight && styles.fixedCloseArea,
          ]}
        />
        <Animated.View
          style={[styles.sheet, isFullHeight && styles.fullHeight, { transform: [{ translateY }] }]}
        >
          <SheetPanel {...panelProps} />
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  closing: { pointerEvents: 'none' },
  closeArea: { flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0 },
  fixedCloseArea: { flexGrow: 0 },
  sheet: { flexShrink: 1, width: '100%', maxWidth: 560, alignSelf: 'center' },
  fullHeight: { flex: 1 },
}));
