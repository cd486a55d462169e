import { useRef, useState } from 'react';
import {
  appendFiles,
  createUploadDraft,
  getUploadDraftKey,
  hasContent,
  type UploadDraft,
  type UploadOrigin,
} from '../../sync/uploads/uploadDraft';
import { useDraft } from '../useDraft';
import { useUserSession } from '../useUserSession';

export interface UploadDraftState {
  draft: UploadDraft;
  /** Applies `update` to the latest draft, which can differ from `draft` after a picker. */
  updateDraft: (update: (draft: UploadDraft) => UploadDraft) => void;
  /** Keeps the chosen type, for the next file of a stack, and any file that was added after `draft`. */
  clearDraft: () => void;
}

/**
 * The Upload form's state. It is saved whenever it holds any of the user's work. Unlike `useDraftForm`, it
 * also saves after the form has unmounted, because a picked file can still be copying then.
 */
export function useUploadDraft(companyId: string, origin: UploadOrigin): UploadDraftState {
  const { drafts } = useUserSession();
  const draftKey = getUploadDraftKey(companyId, origin);
  const [savedDraft, setSavedDraft] = useDraft<UploadDraft>(draftKey);
  // Holds the chosen type and links while there is no content to save.
  const [emptyDraft, setEmptyDraft] = useState(() => createUploadDraft(origin));
  const emptyDraftRef = useRef(emptyDraft);
  const draft = savedDraft ?? emptyDraft;

  function updateDraft(update: (currentDraft: UploadDraft) => UploadDraft): void {
    // The form can have been opened again since, and changed the saved draft.
    const updatedDraft = update(drafts.getDraft<UploadDraft>(draftKey) ?? emptyDraftRef.current);
    if (hasContent(updatedDraft)) {
      setSavedDraft(updatedDraft);
    } else {
      emptyDraftRef.current = updatedDraft;
      setEmptyDraft(updatedDraft);
      setSavedDraft(undefined);
    }
  }

  function clearDraft(): void {
    updateDraft(({ kind, files }) =>
      appendFiles({ ...createUploadDraft(origin), kind }, files.slice(draft.files.length)),
    );
  }

  return { draft, updateDraft, clearDraft };
}
