import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AuthScrollView } from '../../components/auth/AuthScrollView';
import { SignInForm } from '../../components/auth/SignInForm';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Logo } from '../../components/common/Logo';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { usePrivacyPolicyLink } from '../../hooks/auth/usePrivacyPolicyLink';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import type { AuthScreenProps } from '../../navigation/routes/authRoutes';
import { createStyles } from '../../theme/createStyles';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const openPrivacyPolicy = usePrivacyPolicyLink();
  const endReason = useAppSelector(state => state.session.endReason);
  const isKeyboardVisible = useKeyboardVisible();
  const isNarrow = useIsNarrowLayout();

  return (
    <Screen>
      <AuthScrollView contentStyle={isNarrow ? styles.narrowContent : styles.content}>
        <Logo />
        <View style={styles.welcome}>
          <AppText role="heading" variant={isNarrow ? 'title' : 'amount'}>
            {t('welcomeTitle')}
          </AppText>
          <AppText variant="section" color="textSecondary" style={styles.welcomeText}>
            {t('welcomeText')}
          </AppText>
        </View>
        {endReason && (
          <Notice
            tone="primary"
            title={t(`sessionEnd.${endReason}.title`)}
            text={t(`sessionEnd.${endReason}.text`)}
          />
        )}
        <SignInForm onCodeSent={sentCode => navigation.navigate('CodeEntry', sentCode)} />
        {!isKeyboardVisible && (
          <View style={styles.footer}>
            <AppText variant="caption" color="textSecondary" align="center">
              {t('audienceNote')}
            </AppText>
            <Button variant="plain" size="small" label={t('privacyPolicy')} onPress={openPrivacyPolicy} />
          </View>
        )}
      </AuthScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing, typography }) => ({
  content: { gap: spacing.xxl, paddingTop: 56 },
  narrowContent: { gap: spacing.lg, paddingTop: spacing.xxl },
  welcome: { gap: spacing.sm },
  welcomeText: { maxWidth: 324, fontWeight: typography.body.fontWeight, lineHeight: 24 },
  footer: { marginTop: 'auto', alignItems: 'center' },
}));
