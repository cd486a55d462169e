import { useTranslation } from 'react-i18next';
import { selectBlockingItem, selectItemDescription } from '../../store/selectors/outboxSelectors';
import type { OutboxItem } from '../../sync/outbox/OutboxItem';
import { useAppSelector } from '../useAppSelector';
import { useErrorMessage } from '../useErrorMessage';

/** Returns why `item` is failed or blocked, in the user's words, or null if it is neither. */
export function useItemProblem(item: OutboxItem): string | null {
  const { t } = useTranslation('outbox');
  const getErrorMessage = useErrorMessage();
  const blockingTitle = useAppSelector(state => {
    const blockingItem = selectBlockingItem(state, item.id);
    return blockingItem && selectItemDescription(state, blockingItem).title;
  });

  if (item.error) {
    return t('notSent', { reason: getErrorMessage(item.error) });
  }
  return blockingTitle === undefined ? null : t('blocked', { title: blockingTitle });
}
