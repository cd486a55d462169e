import { useState } from 'react';
import { MINUTE_MS } from '@footing/domain/dates';
import { getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import type { LedgerImport } from '@footing/domain/ledger/types';
import { useCallable } from '../useCallable';
import { useDependencies } from '../useDependencies';
import { useExclusiveAction } from '../useExclusiveAction';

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

export function useImportRun(): ImportRun {
  const { haptics } = useDependencies();
  const callFunction = useCallable();
  const [record, setRecord] = useState<LedgerImport | null>(null);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<ErrorDetails | null>(null);

  function showImport(shownRecord: LedgerImport | null): void {
    setRecord(shownRecord);
    setError(null);
  }

  const runBatches = useExclusiveAction(async (initialRecord: LedgerImport) => {
    const key = { companyId: initialRecord.companyId, importId: initialRecord.id };
    let latestRecord = initialRecord;
    showImport(latestRecord);
    setIsRunning(true);
    try {
      while (isImportUnfinished(latestRecord)) {
        const name = latestRecord.status === 'importing' ? 'importLedgerBatch' : 'undoLedgerImport';
        latestRecord = await callFunction(name, key, BATCH_CALL_OPTIONS);
        setRecord(latestRecord);
      }
      haptics.playSuccess();
    } catch (batchError) {
      setError(getErrorDetails(batchError));
      haptics.playError();
    } finally {
      setIsRunning(false);
    }
  });

  return { record, isRunning, error, showImport, runBatches };
}
