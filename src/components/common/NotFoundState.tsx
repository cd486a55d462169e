import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

interface NotFoundStateProps {
  title?: string;
  text?: string;
  onBack: () => void;
}

export function NotFoundState({ title, text, onBack }: NotFoundStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={title ?? t('notFoundTitle')}
      text={text ?? t('notFoundText')}
      action={{ label: t('goBack'), onPress: onBack }}
    />
  );
}
