import { yupResolver } from '@hookform/resolvers/yup';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestCodeSchema } from '@footing/domain/auth/schemas';
import { useCodeRequest, type SentCode } from '../../hooks/auth/useCodeRequest';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { AuthErrorNotice } from './AuthErrorNotice';

export function SignInForm({ onCodeSent }: { onCodeSent: (sentCode: SentCode) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const { sendCode, isSending, error, clearError } = useCodeRequest(onCodeSent);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(requestCodeSchema),
    defaultValues: { email: '' },
  });
  const submitForm = handleSubmit(({ email }) => sendCode(email));

  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name="email"
        label={t('emailLabel')}
        placeholder={t('emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        onChange={clearError}
        onSubmitEditing={() => submitForm()}
      />
      {error && <AuthErrorNotice error={error} />}
      <Button label={t('sendCode')} trailingIcon={ArrowRight} isLoading={isSending} onPress={submitForm} />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('sendCodeHint')}
      </AppText>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.lg, padding: spacing.xl },
}));
