import { useDraft } from '../useDraft';

export interface AnswerDraft {
  answer: string;
  /** The version of the flag that the answer was typed for. */
  flagVersion: number;
}

export function useAnswerDraft(transactionId: string): ReturnType<typeof useDraft<AnswerDraft>> {
  return useDraft<AnswerDraft>(`transactions/${transactionId}/answer`);
}
