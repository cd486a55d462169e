import type { Mutation } from '@footing/domain/mutations';
import { createId } from '../sync/createId';
import { useAttachmentDraft, type AttachmentDraft } from './documents/useAttachmentDraft';
import { useDraft } from './useDraft';
import { useEnqueue } from './useEnqueue';
import { useExclusiveAction } from './useExclusiveAction';
import { useUserSession } from './useUserSession';

interface ComposerOptions {
  draftKey: string;
  /** Set for a comment. */
  todoId?: string;
  maxLength: number;
  buildMutation: (content: { id: string; body: string; attachmentIds: string[] }) => Mutation;
}

export interface ComposerState {
  text: string;
  setText: (text: string) => void;
  attachments: AttachmentDraft;
  maxLength: number;
  /** Positive when the text is too long. It is never cut. */
  excessLength: number;
  hasDraft: boolean;
  canSend: boolean;
  /** Enqueues the draft, if there is one. Resolves false when the phone could not save it. */
  flushDraft: () => Promise<boolean>;
  /** `flushDraft` for the send button, which ignores a double tap. */
  sendDraft: () => Promise<void>;
}

export function useComposer({ draftKey, todoId, maxLength, buildMutation }: ComposerOptions): ComposerState {
  const { drafts } = useUserSession();
  const enqueueMutations = useEnqueue();
  const [text = '', setDraft] = useDraft<string>(draftKey);
  const attachments = useAttachmentDraft({ draftKey, todoId });
  const body = text.trim();
  const excessLength = body.length - maxLength;
  const hasDraft = body !== '' || attachments.files.length > 0;
  const canSend = hasDraft && excessLength <= 0;

  function setText(newText: string): void {
    setDraft(newText || undefined);
  }

  async function flushDraft(): Promise<boolean> {
    if (!hasDraft) {
      return true;
    }
    const mutation = buildMutation({ id: createId(), body, attachmentIds: attachments.attachmentIds });
    const isSaved = await enqueueMutations([...attachments.mutations, mutation]);
    if (isSaved) {
      // Keeps whatever was typed while the item was being saved.
      const currentText = drafts.getDraft<string>(draftKey) ?? '';
      setText(currentText.startsWith(text) ? currentText.slice(text.length) : currentText);
      attachments.clearFiles();
    }
    return isSaved;
  }

  const sendDraft = useExclusiveAction(async () => {
    await flushDraft();
  });

  return { text, setText, attachments, maxLength, excessLength, hasDraft, canSend, flushDraft, sendDraft };
}
