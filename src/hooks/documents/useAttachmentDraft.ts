import { shallowEqual } from 'react-redux';
import { MAX_FILES_PER_UPLOAD } from '@footing/domain/limits';
import type { Mutation } from '@footing/domain/mutations';
import { selectRecord } from '../../store/selectors/recordSelectors';
import { buildUploadMutations } from '../../sync/uploads/buildUploadMutations';
import type { StagedFile } from '../../sync/uploads/stageFiles';
import { useAppSelector } from '../useAppSelector';
import { useFileListDraft } from './useFileListDraft';
import { useFilePicker, type FilePicker, type FileSource } from './useFilePicker';

export interface DraftAttachment extends StagedFile {
  /** The document with the same bytes that the user chose to attach instead. */
  existingDocumentId?: string;
}

interface AttachmentDraftOptions {
  /** The composer's own draft key. The files are stored under a key derived from it. */
  draftKey: string;
  /** Set for a comment, so that "Mark as submitted" waits for its files. */
  todoId?: string;
}

export interface AttachmentDraft {
  files: DraftAttachment[];
  /** For the comment's or message's payload. */
  attachmentIds: string[];
  /** Enqueue these before the comment or message, in the same call. */
  mutations: Mutation[];
  picker: FilePicker;
  addFiles: (source: FileSource) => Promise<void>;
  removeFile: (file: DraftAttachment) => void;
  reuseDocument: (file: DraftAttachment, documentId: string) => void;
  /** Call it once `mutations` are enqueued. */
  clearFiles: () => void;
}

/** The files of a comment or message that is being written. */
export function useAttachmentDraft({ draftKey, todoId }: AttachmentDraftOptions): AttachmentDraft {
  const picker = useFilePicker();
  const { files, updateFiles, removeFiles } = useFileListDraft<DraftAttachment>(`${draftKey}/attachments`);
  // If the existing document was deleted meanwhile, the picked copy is sent after all.
  const attachmentIds = useAppSelector(
    state => files.map(file => selectRecord(state, 'documents', file.existingDocumentId)?.id ?? file.id),
    shallowEqual,
  );

  return {
    files,
    attachmentIds: [...new Set(attachmentIds)],
    mutations: files
      .filter(file => attachmentIds.includes(file.id))
      .flatMap(file => buildUploadMutations(file, { kind: 'other', commentTodoId: todoId })),
    picker,
    async addFiles(source) {
      const newFiles = await picker.pickFiles(source, MAX_FILES_PER_UPLOAD - files.length);
      updateFiles(currentFiles => [...currentFiles, ...newFiles]);
    },
    removeFile: file => removeFiles([file]),
    reuseDocument: ({ id }, existingDocumentId) =>
      updateFiles(currentFiles =>
        currentFiles.map(file => (file.id === id ? { ...file, existingDocumentId } : file)),
      ),
    clearFiles() {
      removeFiles(files);
      picker.dismissNotices();
    },
  };
}
