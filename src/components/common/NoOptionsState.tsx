import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** The content of a picker that has no options. */
export function NoOptionsState({ text }: { text?: string }): ReactElement {
  const { t } = useTranslation();

  return <EmptyState icon={Inbox} tone="neutral" title={t('noOptionsTitle')} text={text} isCompact />;
}
