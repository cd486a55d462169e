import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** What happened, in the user's words. */
  text: string;
  onRetry?: () => void;
  isCompact?: boolean;
}

export function ErrorState({ title, text, onRetry, isCompact }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(text);

  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title ?? t('errorTitle')}
      text={text}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
