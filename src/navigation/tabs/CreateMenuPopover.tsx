import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { PressableScale } from '../../components/common/PressableScale';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useModalTransition } from '../../hooks/useModalTransition';
import { createStyles } from '../../theme/createStyles';
import type { CreateMenuAction } from './createMenuActions';
import { RaisedCircle } from './RaisedCircle';

/** The height of the label under the center button, which the close button covers exactly. */
const TAB_LABEL_HEIGHT = 20;

interface CreateMenuPopoverProps {
  isVisible: boolean;
  actions: CreateMenuAction[];
  bottomPadding: number;
  onClose: () => void;
  /** Called once the menu is dismissed. */
  onSelect: (action: CreateMenuAction) => void;
}

export function CreateMenuPopover({
  isVisible,
  actions,
  bottomPadding,
  onClose,
  onSelect,
}: CreateMenuPopoverProps): ReactElement | null {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeWithAction, runDeferredAction } = useDeferredAction(onClose);
  const { progress, isMounted, modalProps } = useModalTransition(isVisible, runDeferredAction);

  if (!isMounted) {
    return null;
  }
  const padding = { paddingTop: insets.top, paddingBottom: bottomPadding + TAB_LABEL_HEIGHT };

  return (
    <Modal {...modalProps} onRequestClose={onClose}>
      <Animated.View onAccessibilityEscape={onClose} style={[styles.overlay, padding, { opacity: progress }]}>
        <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <ScrollView alwaysBounceVertical={false} style={styles.menu}>
          <ListGroup style={styles.group}>
            {actions.map(action => (
              <ListRow
                key={action.name}
                title={t(`menu.${action.name}`)}
                subtitle={action.name === 'scanReceipt' ? t('opensCamera') : undefined}
                leading={<ActionIcon action={action} />}
                hasChevron={action.isReadOnly}
                onPress={() => closeWithAction(() => onSelect(action))}
              />
            ))}
          </ListGroup>
        </ScrollView>
        <View style={styles.pointer} />
        <PressableScale aria-label={t('closeMenu')} onPress={onClose}>
          <RaisedCircle icon={X} />
        </PressableScale>
      </Animated.View>
    </Modal>
  );
}

function ActionIcon({ action: { icon, tone } }: { action: CreateMenuAction }): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  return (
    <View style={isNarrow && styles.compactIcon}>
      <IconTile icon={icon} tone={tone} size={isNarrow ? 'small' : 'regular'} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  menu: {
    zIndex: 1,
    flexGrow: 0,
    width: 280,
    marginTop: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  group: { borderWidth: 0 },
  // Shortens the rows, so that every staff action fits on a small phone.
  compactIcon: { marginVertical: -spacing.xs },
  pointer: {
    width: 14,
    height: 14,
    marginTop: -7,
    marginBottom: 14,
    borderRadius: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
}));
