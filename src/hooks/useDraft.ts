import { useCallback, useSyncExternalStore } from 'react';
import { useUserSession } from './useUserSession';

/**
 * State that survives leaving the screen and restarting the app. `key` must name the record or company
 * that the input belongs to. Setting `undefined` removes the draft.
 */
export function useDraft<Draft>(key: string): [Draft | undefined, (draft: Draft | undefined) => void] {
  const { drafts } = useUserSession();
  const draft = useSyncExternalStore(drafts.subscribeToChanges, () => drafts.getDraft<Draft>(key));
  const setDraft = useCallback((value: Draft | undefined) => drafts.setDraft(key, value), [drafts, key]);
  return [draft, setDraft];
}
