import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AuthErrorNotice } from '../../components/auth/AuthErrorNotice';
import { AuthScrollView } from '../../components/auth/AuthScrollView';
import { CodeInput } from '../../components/auth/CodeInput';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { useCodeRequest } from '../../hooks/auth/useCodeRequest';
import { useCodeVerification } from '../../hooks/auth/useCodeVerification';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedback } from '../../hooks/useFeedback';
import type { AuthScreenProps } from '../../navigation/routes/authRoutes';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/useTheme';
import { addEmailBreakPoints } from '../../utils/addEmailBreakPoints';

export function CodeEntryScreen({ navigation, route }: AuthScreenProps<'CodeEntry'>): ReactElement {
  const { email, resendAt } = route.params;
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('auth');
  const { showSuccess } = useFeedback();
  const { code, enterCode, isVerifying, error, unlockAt } = useCodeVerification(email);
  const resend = useCodeRequest(sentCode => {
    navigation.setParams(sentCode);
    showSuccess(t('codeResent'));
  });
  useAnnouncement(isVerifying ? t('signingIn') : null);

  function handleCodeChange(enteredCode: string): void {
    resend.clearError();
    void enterCode(enteredCode);
  }

  function handleResend(): void {
    void enterCode('');
    void resend.sendCode(email);
  }

  return (
    <Screen header={<StackHeader onBack={navigation.goBack} />}>
      <AuthScrollView contentStyle={styles.content}>
        <IconTile icon={MailCheck} size="large" />
        <View style={styles.instructions}>
          <AppText role="heading" variant="title" style={styles.title}>
            {t('codeTitle')}
          </AppText>
          <AppText color="textSecondary">{t('codeText')}</AppText>
          <AppText variant="label">{addEmailBreakPoints(email)}</AppText>
        </View>
        <CodeInput code={code} onChange={handleCodeChange} />
        {error && <AuthErrorNotice error={error} onRetry={code ? () => enterCode(code) : undefined} />}
        {resend.error && <AuthErrorNotice error={resend.error} />}
        {isVerifying ? (
          <View accessible role="progressbar" aria-label={t('signingIn')} style={styles.progress}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <AppText color="textSecondary">{t('signingIn')}</AppText>
          </View>
        ) : (
          <ResendCodeButton
            // Using a code clears the server's resend delay, so a used code needs no wait.
            resendAt={error?.code === 'sign-in-code-expired' ? 0 : Math.max(resendAt, unlockAt)}
            isSending={resend.isSending}
            onPress={handleResend}
          />
        )}
      </AuthScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.lg, paddingTop: spacing.md },
  instructions: { paddingBottom: spacing.sm },
  title: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  progress: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
}));
