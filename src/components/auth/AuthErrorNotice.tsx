import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorDetails } from '@footing/domain/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Notice } from '../common/Notice';

interface AuthErrorNoticeProps {
  error: ErrorDetails;
  onRetry?: () => void;
}

export function AuthErrorNotice({ error, onRetry }: AuthErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    <Notice
      tone="danger"
      text={getErrorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
