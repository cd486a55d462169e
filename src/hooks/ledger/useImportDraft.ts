import { useState } from 'react';
import { getErrorDetails, type ErrorDetails } from '@footing/domain/errors';
import { requireLedgerFileSize } from '@footing/domain/ledger/limits';
import type { LedgerOptions } from '@footing/domain/ledger/reading';
import type { Replacement } from '@footing/domain/ledger/types';
import { createId } from '../../sync/createId';
import { getImportDirectory } from '../../sync/storage/ledgerPaths';
import { requireCopiedFile } from '../../sync/uploads/requireCopiedFile';
import { useDependencies } from '../useDependencies';
import { useDraft } from '../useDraft';
import { useExclusiveAction } from '../useExclusiveAction';
import { useUserSession } from '../useUserSession';

export interface ImportDraft {
  /** Changes with every edit, so that only an identical request counts as a repeat. */
  importId: string;
  companyId: string;
  fileName: string;
  relativePath: string;
  options: LedgerOptions;
  replacements: Replacement[];
}

export interface ImportDraftControls {
  draft: ImportDraft | undefined;
  pickError: ErrorDetails | null;
  pickFile: () => Promise<void>;
  editDraft: (changes: Partial<Pick<ImportDraft, 'options' | 'replacements'>>) => void;
  discardDraft: () => Promise<void>;
}

/** The picked file and the answers about it. Both survive leaving the screen and restarting the app. */
export function useImportDraft(companyId: string): ImportDraftControls {
  const { pickers, localFiles } = useDependencies();
  const directory = getImportDirectory(useUserSession().userId, companyId);
  const [draft, setDraft] = useDraft<ImportDraft>(`ledgerImport/${companyId}`);
  const [pickError, setPickError] = useState<ErrorDetails | null>(null);

  const pickFile = useExclusiveAction(async () => {
    setPickError(null);
    try {
      const [file] = await pickers.pickFiles({ allowMultiple: false });
      if (!file) {
        return;
      }
      requireCopiedFile(file);
      requireLedgerFileSize(file.sizeBytes);
      const importId = createId();
      const relativePath = `${directory}/${importId}`;
      await localFiles.copyFile(file.uri, relativePath);
      setDraft({ importId, companyId, fileName: file.fileName, relativePath, options: {}, replacements: [] });
    } catch (error) {
      setPickError(getErrorDetails(error));
    }
  });

  return {
    draft,
    pickError,
    pickFile,
    editDraft: changes => setDraft(draft && { ...draft, ...changes, importId: createId() }),
    async discardDraft() {
      setDraft(undefined);
      setPickError(null);
      await localFiles.removePath(directory);
    },
  };
}
