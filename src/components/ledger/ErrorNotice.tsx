import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorDetails } from '@footing/domain/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Notice } from '../common/Notice';

interface ErrorNoticeProps {
  error: ErrorDetails | null;
  onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  return (
    error && (
      <Notice
        tone="danger"
        text={getErrorMessage(error)}
        action={onRetry && { label: t('retry'), onPress: onRetry }}
      />
    )
  );
}
