import { useState } from 'react';
import { MINUTE_MS } from '@footing/domain/dates';
import { DomainError, getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import type {
  DocumentExportPeriod,
  ExportCursor,
  TransactionExportScope,
} from '@footing/domain/ledger/types';
import type { CallableResponse } from '@footing/domain/contracts';
import type { EpochMs } from '@footing/domain/records/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { toFileError } from '../../platform/DiskFullError';
import { createId } from '../../sync/createId';
import { getExportsDirectory } from '../../sync/storage/ledgerPaths';
import { useCallable } from '../useCallable';
import { useDependencies } from '../useDependencies';
import { useErrorMessage } from '../useErrorMessage';
import { useExclusiveAction } from '../useExclusiveAction';
import { useFeedback } from '../useFeedback';
import { useUserSession } from '../useUserSession';

const PAGE_CALL_OPTIONS = { timeoutMs: MINUTE_MS };
const ARCHIVE_CALL_OPTIONS = { timeoutMs: 15 * MINUTE_MS };
const MIME_TYPES = { transactions: 'text/csv', documents: 'application/zip' };

export type ExportRequest =
  | { content: 'transactions'; scope: TransactionExportScope }
  | { content: 'documents'; period: DocumentExportPeriod };

interface ExportSummary {
  itemCount: number;
  /** Set when the file holds every change up to this time. */
  completeAt: EpochMs | null;
}

export interface ExportedFile extends ExportSummary {
  uri: string;
  fileName: string;
  mimeType: string;
}

export type ExportState =
  | { status: 'idle' | 'empty' }
  | { status: 'running'; itemCount: number }
  | { status: 'failed'; error: ErrorDetails }
  | { status: 'ready'; file: ExportedFile };

interface LedgerExport {
  state: ExportState;
  exportFile: (request: ExportRequest, fileName: string) => Promise<void>;
  shareFile: (file: ExportedFile) => Promise<void>;
  resetState: () => void;
}

/** Writes an export to the phone's storage and opens the share sheet. */
export function useLedgerExport(companyId: string): LedgerExport {
  const { localFiles, sharing } = useDependencies();
  const navigation = useAppNavigation();
  const callFunction = useCallable();
  const getErrorMessage = useErrorMessage();
  const { showError } = useFeedback();
  const directory = `${getExportsDirectory(useUserSession().userId)}/${companyId}`;
  const [state, setState] = useState<ExportState>({ status: 'idle' });

  async function writeTransactions(
    scope: TransactionExportScope,
    relativePath: string,
  ): Promise<ExportSummary> {
    let itemCount = 0;
    let page: CallableResponse<'exportTransactions'> | undefined;
    do {
      const cursor: ExportCursor | null = page?.nextCursor ?? null;
      page = await callFunction('exportTransactions', { companyId, scope, cursor }, PAGE_CALL_OPTIONS);
      await localFiles.appendText(page.csvText, relativePath);
      itemCount += page.rowCount;
      setState({ status: 'running', itemCount });
    } while (page.nextCursor);
    return { itemCount, completeAt: scope.type === 'month' ? null : page.startedAt };
  }

  async function writeDocuments(period: DocumentExportPeriod, relativePath: string): Promise<ExportSummary> {
    const { url, documentCount } = await callFunction(
      'exportDocuments',
      { companyId, period },
      ARCHIVE_CALL_OPTIONS,
    );
    const { status } = await localFiles.downloadFile(url, relativePath).catch(error => {
      throw toFileError(error, 'offline', 'The object store is unreachable');
    });
    if (status !== 200) {
      throw new DomainError('server-unavailable', `The archive download returned status=${status}`);
    }
    return { itemCount: documentCount, completeAt: null };
  }

  async function shareFile({ uri, fileName, mimeType }: ExportedFile): Promise<void> {
    try {
      await sharing.shareFile({ uri, fileName, mimeType });
    } catch (error) {
      showError(getErrorMessage(getErrorDetails(error)));
    }
  }

  const exportFile = useExclusiveAction(async (request: ExportRequest, requestedName: string) => {
    const fileName = requestedName.replace(/[/\\:*?"<>|#%]/g, '-');
    // An export from an earlier visit to the screen can still be writing, so each has its own directory.
    const relativePath = `${directory}/${createId()}/${fileName}`;
    setState({ status: 'running', itemCount: 0 });
    try {
      await localFiles.removePath(directory);
      const summary = await (request.content === 'transactions'
        ? writeTransactions(request.scope, relativePath)
        : writeDocuments(request.period, relativePath));
      const file = {
        ...summary,
        fileName,
        uri: localFiles.getUri(relativePath),
        mimeType: MIME_TYPES[request.content],
      };
      setState(file.itemCount === 0 ? { status: 'empty' } : { status: 'ready', file });
      if (file.itemCount > 0 && navigation.isFocused()) {
        await shareFile(file);
      }
    } catch (error) {
      const details = getErrorDetails(error);
      setState(details.code === 'archive-empty' ? { status: 'empty' } : { status: 'failed', error: details });
    }
  });

  return { state, exportFile, shareFile, resetState: () => setState({ status: 'idle' }) };
}
