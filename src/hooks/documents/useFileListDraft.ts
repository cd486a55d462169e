import type { StagedFile } from '../../sync/uploads/stageFiles';
import { useDraft } from '../useDraft';
import { useUserSession } from '../useUserSession';

interface FileListDraft<File> {
  files: File[];
  /** Applies `update` to the latest list, which can differ from `files` after a picker or a save. */
  updateFiles: (update: (files: File[]) => File[]) => void;
  removeFiles: (files: File[]) => void;
}

/** Staged files that survive leaving the screen and restarting the app. */
export function useFileListDraft<File extends StagedFile>(draftKey: string): FileListDraft<File> {
  const { drafts } = useUserSession();
  const [files = [], setFiles] = useDraft<File[]>(draftKey);

  function updateFiles(update: (currentFiles: File[]) => File[]): void {
    const updatedFiles = update(drafts.getDraft<File[]>(draftKey) ?? []);
    setFiles(updatedFiles.length > 0 ? updatedFiles : undefined);
  }

  function removeFiles(removedFiles: File[]): void {
    updateFiles(currentFiles => currentFiles.filter(({ id }) => !removedFiles.some(file => file.id === id)));
  }

  return { files, updateFiles, removeFiles };
}
