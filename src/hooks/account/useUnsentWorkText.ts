import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUnsentCount } from '../../store/selectors/outboxSelectors';
import { useAppSelector } from '../useAppSelector';
import { useUserSession } from '../useUserSession';

/** Describes the work that exists only on this phone. Empty if there is none. */
export function useUnsentWorkText(): string {
  const { t } = useTranslation('account');
  const { drafts } = useUserSession();
  const unsentCount = useAppSelector(selectUnsentCount);
  const draftCount = useSyncExternalStore(drafts.subscribeToChanges, () => drafts.listDraftKeys().length);

  return [
    unsentCount > 0 && t('unsentWork.changes', { count: unsentCount }),
    draftCount > 0 && t('unsentWork.drafts', { count: draftCount }),
  ]
    .filter(Boolean)
    .join('\n');
}
