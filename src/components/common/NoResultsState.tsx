import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The result of a search that matches nothing. */
export function NoResultsState({ onShowAll }: { onShowAll: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('noResultsTitle')}
      text={t('noResultsText')}
      action={{ label: t('showAll'), onPress: onShowAll }}
    />
  );
}
