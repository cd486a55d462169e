import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '@footing/domain/dates';
import type { ErrorDetails } from '@footing/domain/errors';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCallable } from '../useCallable';
import { useDependencies } from '../useDependencies';
import { useFeedback } from '../useFeedback';
import { useServerAction } from '../useServerAction';

const BATCH_CALL_OPTIONS = { timeoutMs: 2 * MINUTE_MS };

interface ImportRun {
  /** The import that is open. */
  record: LedgerImport | null;
  isRunning: boolean;
  error: ErrorDetails | null;
  showImport: (record: LedgerImport | null) => void;
  /** Opens the import, and requests batches while its status is `importing` or `undoing`. */
  runBatches: (record: LedgerImport) => Promise<void>;
}

export function isImportUnfinished({ status }: LedgerImport): boolean {
  return status === 'importing' || status === 'undoing';
}

/** The batches continue after the user has left the screen, and a toast then reports the result. */
export function useImportRun(): ImportRun {
  const { t } = useTranslation('ledger');
  const navigation = useAppNavigation();
  const { haptics } = useDependencies();
  const { showSuccess } = useFeedback();
  const callFunction = useCallable();
  const { runAction, isRunning, error, clearError } = useServerAction({ hasInlineError: true });
  const [record, setRecord] = useState<LedgerImport | null>(null);

  function showImport(shownRecord: LedgerImport | null): void {
    setRecord(shownRecord);
    clearError();
  }

  function runBatches(initialRecord: LedgerImport): Promise<void> {
    return runAction(async () => {
      const key = { companyId: initialRecord.companyId, importId: initialRecord.id };
      let latestRecord = initialRecord;
      setRecord(latestRecord);
      while (isImportUnfinished(latestRecord)) {
        const name = latestRecord.status === 'importing' ? 'importLedgerBatch' : 'undoLedgerImport';
        latestRecord = await callFunction(name, key, BATCH_CALL_OPTIONS);
        setRecord(latestRecord);
      }
      if (navigation.isFocused()) {
        haptics.playSuccess();
      } else {
        showSuccess(t(`status.${latestRecord.status}`));
      }
    });
  }

  return { record, isRunning, error, showImport, runBatches };
}
