import type { Mutation } from '@footing/domain/mutations';
import { createId } from '../sync/createId';
import { useAttachmentDraft, type AttachmentDraft } from './documents/useAttachmentDraft';
import { useDraft } from './useDraft';
import { useEnqueue } from './useEnqueue';
import { useExclusiveAction } from './useExclusiveAction';
import { useUserSession } from './useUserSession';

export interface ComposerOptions {
  draftKey: string;
  /** Set for a comment. */
  todoId?: string;
  maxLength: number;
  buildMutation: (content: { id: string; body: string; attachmentIds: string[] }) => Mutation;
}

interface ComposerState {
  text: string;
  setText: (text: string) => void;
  attachments: AttachmentDraft;
  /** Positive when the text is too long. It is never cut. */
  excessLength: number;
  canSend: boolean;
  sendDraft: () => Promise<void>;
}

export function useComposer({ draftKey, todoId, maxLength, buildMutation }: ComposerOptions): ComposerState {
  const { drafts } = useUserSession();
  const enqueueMutations = useEnqueue();
  const [text = '', setDraft] = useDraft<string>(draftKey);
  const attachments = useAttachmentDraft({ draftKey, todoId });
  const body = text.trim();
  const excessLength = body.length - maxLength;

  function setText(newText: string): void {
    setDraft(newText || undefined);
  }

  const sendDraft = useExclusiveAction(async () => {
    const mutation = buildMutation({ id: createId(), body, attachmentIds: attachments.attachmentIds });
    if (await enqueueMutations([...attachments.mutations, mutation])) {
      // Keeps whatever was typed while the item was being saved.
      const currentText = drafts.getDraft<string>(draftKey) ?? '';
      setText(currentText.startsWith(text) ? currentText.slice(text.length) : currentText);
      attachments.clearFiles();
    }
  });

  const canSend = excessLength <= 0 && (body !== '' || attachments.files.length > 0);
  return { text, setText, attachments, excessLength, canSend, sendDraft };
}
