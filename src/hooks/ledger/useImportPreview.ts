import { useCallback } from 'react';
import { MINUTE_MS } from '@footing/domain/dates';
import { getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import type { LedgerImport, LedgerPreview, Replacement } from '@footing/domain/ledger/types';
import { useCallable } from '../useCallable';
import { useDependencies } from '../useDependencies';
import { useServerAction } from '../useServerAction';
import { useServerQuery, type ServerQuery } from '../useServerQuery';
import type { ImportDraft } from './useImportDraft';

/** Covers the upload of the largest file on a slow connection. */
const FILE_CALL_OPTIONS = { timeoutMs: 5 * MINUTE_MS };

interface ImportPreview {
  query: ServerQuery<LedgerPreview>;
  /** The draft's replacements that the preview still offers. A changed mapping changes the rows' ids. */
  replacements: Replacement[];
  isStarting: boolean;
  startError: ErrorDetails | null;
  startImport: () => Promise<void>;
}

function isReplacementOffered({ transactionId, externalId }: Replacement, preview?: LedgerPreview): boolean {
  const missingRow = preview?.missingRows.find(row => row.transactionId === transactionId);
  return missingRow?.candidates.some(row => row.externalId === externalId) ?? false;
}

export function useImportPreview(
  draft: ImportDraft,
  onStarted: (record: LedgerImport) => void,
): ImportPreview {
  const { companyId, importId, fileName, relativePath, options } = draft;
  const { localFiles } = useDependencies();
  const callFunction = useCallable();
  const { runAction, isRunning: isStarting, error: startError } = useServerAction({ hasInlineError: true });

  const readFile = useCallback(
    () => localFiles.readBase64(localFiles.getUri(relativePath)),
    [localFiles, relativePath],
  );
  const loadPreview = useCallback(
    async () =>
      callFunction(
        'previewLedgerImport',
        { companyId, options, fileBase64: await readFile() },
        FILE_CALL_OPTIONS,
      ),
    [callFunction, companyId, options, readFile],
  );
  const query = useServerQuery(loadPreview);
  const replacements = draft.replacements.filter(replacement =>
    isReplacementOffered(replacement, query.data),
  );

  function startImport(): Promise<void> {
    return runAction(async () => {
      const request = {
        companyId,
        importId,
        fileName,
        replacements,
        options: query.data?.options ?? options,
        fileBase64: await readFile(),
      };
      try {
        onStarted(await callFunction('startLedgerImport', request, FILE_CALL_OPTIONS));
      } catch (error) {
        if (getErrorDetails(error).code === 'ledger-replacement-stale') {
          query.reloadData();
        }
        throw error;
      }
    });
  }

  return { query, replacements, isStarting, startError, startImport };
}
