import { useState } from 'react';
import { getErrorDetails } from '@footing/domain/errors';
import { MAX_FILES_PER_UPLOAD } from '@footing/domain/limits';
import { stageScanPdf, type StagedFile } from '../../sync/uploads/stageFiles';
import { appendFiles, replaceFile, type DraftFile } from '../../sync/uploads/uploadDraft';
import { useDependencies } from '../useDependencies';
import { useExclusiveAction } from '../useExclusiveAction';
import { useUserSession } from '../useUserSession';
import { useFilePicker, type FilePicker, type FileSource } from './useFilePicker';
import type { UploadDraftState } from './useUploadDraft';

export interface UploadFiles {
  picker: FilePicker;
  /** True while a file is being copied or a PDF is being written. */
  isPreparing: boolean;
  addFiles: (source: FileSource) => Promise<void>;
  addPage: (scan: DraftFile) => Promise<void>;
  removeLastPage: (scan: DraftFile) => Promise<void>;
}

/** Adds files and scanned pages to the Upload form. */
export function useUploadFiles({ draft, updateDraft }: UploadDraftState): UploadFiles {
  const { localFiles } = useDependencies();
  const { userId } = useUserSession();
  const picker = useFilePicker();
  const [isWritingPdf, setIsWritingPdf] = useState(false);

  async function addFiles(source: FileSource): Promise<void> {
    const files = await picker.pickFiles(source, MAX_FILES_PER_UPLOAD - draft.files.length);
    const draftFiles = files.map(file => ({ ...file, pages: source === 'camera' ? [file] : [] }));
    updateDraft(currentDraft => appendFiles(currentDraft, draftFiles));
  }

  /** The scan keeps its previous pages when the new PDF is too large or cannot be written. */
  async function setPages(scan: DraftFile, pages: StagedFile[]): Promise<void> {
    const [firstPage] = pages;
    setIsWritingPdf(true);
    try {
      const file =
        firstPage && pages.length === 1
          ? firstPage
          : await stageScanPdf({ localFiles, userId }, pages, scan.fileName);
      updateDraft(currentDraft => replaceFile(currentDraft, scan.id, { ...file, pages }));
    } catch (error) {
      picker.setRefusals([{ file: null, error: getErrorDetails(error) }]);
    } finally {
      setIsWritingPdf(false);
    }
  }

  const addPage = useExclusiveAction(async (scan: DraftFile) => {
    const newPages = await picker.pickFiles('camera', 1);
    if (newPages.length > 0) {
      await setPages(scan, [...scan.pages, ...newPages]);
    }
  });

  return {
    picker,
    isPreparing: picker.isCopying || isWritingPdf,
    addFiles,
    addPage,
    removeLastPage: scan => setPages(scan, scan.pages.slice(0, -1)),
  };
}
