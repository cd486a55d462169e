import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorDetails } from '@footing/domain/errors';
import { useErrorMessage } from '../useErrorMessage';
import { useFeedback } from '../useFeedback';
import { useUserSession } from '../useUserSession';

interface OutboxActions {
  retryItem: (itemId: string) => void;
  discardItem: (itemId: string) => Promise<void>;
}

export function useOutboxActions(): OutboxActions {
  const { t } = useTranslation('outbox');
  const session = useUserSession();
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();

  return useMemo(
    () => ({
      retryItem: itemId => session.retryItem(itemId),
      async discardItem(itemId) {
        try {
          if (!(await session.discardItem(itemId))) {
            showError(t('cannotDiscard'));
          }
        } catch (error) {
          showError(getErrorMessage(getErrorDetails(error)));
        }
      },
    }),
    [session, showError, getErrorMessage, t],
  );
}
