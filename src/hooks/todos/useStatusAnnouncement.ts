import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TodoStatus } from '@footing/domain/todos/types';
import { useAnnouncement } from '../useAnnouncement';
import { useValueChange } from '../useValueChange';

/** Announces each change of `status`, which another member or a refused mutation can cause at any time. */
export function useStatusAnnouncement(status: TodoStatus): void {
  const { t } = useTranslation('todos');
  const [hasChanged, setHasChanged] = useState(false);
  useValueChange(status, () => setHasChanged(true));
  useAnnouncement(hasChanged ? t('detail.statusAnnouncement', { status: t(`status.${status}`) }) : null);
}
