import CheckCheck from 'lucide-react-native/icons/check-check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentFilter } from '@footing/domain/documents/filtering';
import { EmptyState } from '../common/EmptyState';
import type { LabeledAction } from '../common/types';

interface DocumentsEmptyStateProps {
  filter: DocumentFilter;
  hasQuery: boolean;
  /** Undefined for an inactive company. */
  uploadAction: LabeledAction | undefined;
  onShowAll: () => void;
}

export function DocumentsEmptyState({
  filter,
  hasQuery,
  uploadAction,
  onShowAll,
}: DocumentsEmptyStateProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const showAllAction = { label: t('list.showAll'), onPress: onShowAll };
  const message = { title: t(`list.empty.${filter}.title`), text: t(`list.empty.${filter}.text`) };

  if (hasQuery) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('common:noResultsTitle')}
        text={t('common:noResultsText')}
        action={showAllAction}
      />
    );
  }
  if (filter === 'unprocessed' || filter === 'notLinked') {
    return <EmptyState {...message} icon={CheckCheck} tone="success" action={showAllAction} />;
  }
  return <EmptyState {...message} icon={FolderOpen} action={uploadAction} />;
}
