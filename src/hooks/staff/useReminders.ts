import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CompanySummary } from '@footing/domain/companies/types';
import { getErrorDetails } from '@footing/domain/errors';
import { useCallable } from '../useCallable';
import { useErrorMessage } from '../useErrorMessage';
import { useFeedback } from '../useFeedback';

interface Reminders {
  sendingCompanyIds: string[];
  sendReminder: (summary: CompanySummary) => Promise<void>;
}

/** The state is the list's and not a row's, because rows are recycled while a request is in progress. */
export function useReminders(): Reminders {
  const { t } = useTranslation('staff');
  const callFunction = useCallable();
  const getErrorMessage = useErrorMessage();
  const { showSuccess, showError } = useFeedback();
  const [sendingCompanyIds, setSendingCompanyIds] = useState<string[]>([]);

  const sendReminder = useCallback(
    async ({ companyId, companyName }: CompanySummary) => {
      setSendingCompanyIds(ids => [...ids, companyId]);
      try {
        const { failedCount } = await callFunction('remindClient', { companyId });
        if (failedCount > 0) {
          showError(t('reminder.partlySent', { companyName, count: failedCount }));
        } else {
          showSuccess(t('reminder.sent', { companyName }));
        }
      } catch (error) {
        showError(getErrorMessage(getErrorDetails(error)));
      }
      setSendingCompanyIds(ids => ids.filter(id => id !== companyId));
    },
    [callFunction, getErrorMessage, showError, showSuccess, t],
  );
  return { sendingCompanyIds, sendReminder };
}
