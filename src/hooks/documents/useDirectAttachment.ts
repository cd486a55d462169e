import { useMemo } from 'react';
import type { DocumentLinks } from '@footing/domain/documents/contracts';
import type { Document, DocumentKind } from '@footing/domain/documents/types';
import { MAX_FILES_PER_UPLOAD } from '@footing/domain/limits';
import { selectDocuments, selectDuplicateDocument } from '../../store/selectors/documentSelectors';
import { selectActiveCompanyId } from '../../store/selectors/accountSelectors';
import { buildUploadMutations } from '../../sync/uploads/buildUploadMutations';
import type { StagedFile } from '../../sync/uploads/stageFiles';
import { useAppSelector } from '../useAppSelector';
import { useEnqueue } from '../useEnqueue';
import { useExclusiveAction } from '../useExclusiveAction';
import { useRuntime } from '../useRuntime';
import { useFileListDraft } from './useFileListDraft';
import { useFilePicker, type FilePicker, type FileSource } from './useFilePicker';

export interface DirectAttachment {
  /** The record's documents, oldest first. */
  documents: Document[];
  /** Picked files that wait for the user: duplicates, and files that the outbox could not save. */
  heldFiles: StagedFile[];
  links: Partial<DocumentLinks>;
  picker: FilePicker;
  attachFiles: (source: FileSource) => Promise<void>;
  sendHeldFile: (file: StagedFile) => Promise<void>;
  removeHeldFile: (file: StagedFile) => void;
  reuseDocument: (file: StagedFile, documentId: string) => Promise<void>;
}

/** Attaches picked files to a to-do or a transaction at once, without the Upload form. */
export function useDirectAttachment(
  field: keyof DocumentLinks,
  recordId: string,
  kind: DocumentKind,
): DirectAttachment {
  const { store } = useRuntime();
  const enqueueMutations = useEnqueue();
  const picker = useFilePicker();
  const { files: heldFiles, updateFiles, removeFiles } = useFileListDraft(`heldFiles/${recordId}`);
  // A link in an e-mail can switch the company while the picker is open.
  const companyId = useAppSelector(selectActiveCompanyId) ?? undefined;
  const allDocuments = useAppSelector(selectDocuments);
  const documents = useMemo(
    () => allDocuments.filter(document => document[field] === recordId).reverse(),
    [allDocuments, field, recordId],
  );
  const links: Partial<DocumentLinks> = { [field]: recordId };

  function enqueueUploads(files: StagedFile[]): Promise<boolean> {
    const mutations = files.flatMap(file => buildUploadMutations(file, { kind, links }));
    return enqueueMutations(mutations, companyId);
  }

  async function attachFiles(source: FileSource): Promise<void> {
    const files = await picker.pickFiles(source, MAX_FILES_PER_UPLOAD);
    const duplicateFiles = files.filter(
      (file, index) =>
        selectDuplicateDocument(store.getState(), file) ||
        files.findIndex(({ sha256 }) => sha256 === file.sha256) < index,
    );
    const newFiles = files.filter(file => !duplicateFiles.includes(file));
    const isEnqueued = newFiles.length > 0 && (await enqueueUploads(newFiles));
    updateFiles(currentFiles => [...currentFiles, ...(isEnqueued ? duplicateFiles : files)]);
  }

  const sendHeldFile = useExclusiveAction(async (file: StagedFile) => {
    if (await enqueueUploads([file])) {
      removeFiles([file]);
    }
  });

  const reuseDocument = useExclusiveAction(async (file: StagedFile, documentId: string) => {
    if (await enqueueMutations([{ type: 'linkDocument', payload: { documentId, links } }])) {
      removeFiles([file]);
    }
  });

  return {
    documents,
    heldFiles,
    links,
    picker,
    attachFiles,
    sendHeldFile,
    removeHeldFile: file => removeFiles([file]),
    reuseDocument,
  };
}
