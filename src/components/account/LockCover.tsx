import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Logo } from '../common/Logo';

interface LockCoverProps {
  /** False shows only the logo, for the app switcher. */
  isLocked: boolean;
  onUnlock: () => void;
}

/** Covers the whole window, including an open sheet. */
export function LockCover({ isLocked, onUnlock }: LockCoverProps): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // The keyboard stays above every cover, and its suggestions quote the input.
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  const content = (
    <View style={[styles.cover, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <View style={styles.message}>
        <Logo size={72} />
        {isLocked && (
          <>
            <AppText role="heading" variant="title" align="center" style={styles.title}>
              {t('lock.title')}
            </AppText>
            <AppText color="textSecondary" align="center">
              {t('lock.text')}
            </AppText>
          </>
        )}
      </View>
      {isLocked && (
        <Button label={t('lock.unlock')} icon={LockKeyhole} onPress={onUnlock} style={styles.button} />
      )}
    </View>
  );

  // iOS does not present a Modal while another one is open. Android stacks the newest on top.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {content}
    </Modal>
  );
}

const useStyles = createStyles(({ colors, layout, spacing }) => ({
  cover: { flex: 1, paddingHorizontal: layout.screenPadding, backgroundColor: colors.background },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.lg },
  button: { marginBottom: spacing.md },
}));
