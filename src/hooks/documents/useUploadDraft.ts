import { useRef, useState } from 'react';
import {
  createUploadDraft,
  getUploadDraftKey,
  hasContent,
  type UploadDraft,
  type UploadOrigin,
} from '../../sync/uploads/uploadDraft';
import { useUserSession } from '../useUserSession';

export interface UploadDraftState {
  draft: UploadDraft;
  /** Applies `update` to the latest draft, which can differ from `draft` after a picker. */
  updateDraft: (update: (draft: UploadDraft) => UploadDraft) => void;
  /** Keeps the chosen type, for the next file of a stack. */
  clearDraft: () => void;
}

/**
 * The Upload form's state. It is saved whenever it holds any of the user's work. Unlike `useDraftForm`, it
 * also saves after the form has unmounted, because a picked file can still be copying then.
 */
export function useUploadDraft(companyId: string, origin: UploadOrigin): UploadDraftState {
  const { drafts } = useUserSession();
  const draftKey = getUploadDraftKey(companyId, origin);
  const [draft, setDraft] = useState(
    () => drafts.getDraft<UploadDraft>(draftKey) ?? createUploadDraft(origin),
  );
  const latestDraftRef = useRef(draft);

  function updateDraft(update: (currentDraft: UploadDraft) => UploadDraft): void {
    const updatedDraft = update(latestDraftRef.current);
    latestDraftRef.current = updatedDraft;
    setDraft(updatedDraft);
    drafts.setDraft(draftKey, hasContent(updatedDraft) ? updatedDraft : undefined);
  }

  return {
    draft,
    updateDraft,
    clearDraft: () => updateDraft(({ kind }) => ({ ...createUploadDraft(origin), kind })),
  };
}
