import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EpochMs } from '@footing/domain/records/types';
import { useCountdown } from '../../hooks/auth/useCountdown';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface ResendCodeButtonProps {
  resendAt: EpochMs;
  isSending: boolean;
  onPress: () => void;
}

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Shows a countdown in place of the button until `resendAt`. */
export function ResendCodeButton({ resendAt, isSending, onPress }: ResendCodeButtonProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const remainingSeconds = useCountdown(resendAt);

  if (remainingSeconds > 0 && !isSending) {
    return (
      <AppText color="textSecondary" align="center" isTabular style={styles.countdown}>
        {t('resendCountdown', { time: formatCountdown(remainingSeconds) })}
      </AppText>
    );
  }
  return (
    <View style={styles.resend}>
      <Button variant="soft" label={t('resendCode')} isLoading={isSending} onPress={onPress} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('resendHint')}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  countdown: { paddingVertical: spacing.sm },
  resend: { gap: spacing.md },
}));
