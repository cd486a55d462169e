import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRefresh } from '../../hooks/useRefresh';
import { Notice } from '../common/Notice';

/** Says that "Up next" lacks the rows of a collection that failed to load. */
export function PartialLoadNotice(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { refreshData } = useRefresh();

  return (
    <Notice
      tone="danger"
      text={t('partialLoad')}
      action={{ label: t('common:retry'), onPress: refreshData }}
    />
  );
}
