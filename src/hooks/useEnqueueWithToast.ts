import type { Mutation } from '@footing/domain/mutations';
import { useEnqueue } from './useEnqueue';
import { useFeedback } from './useFeedback';

/** Like `useEnqueue`, and shows `toastText` once the mutations are saved. */
export function useEnqueueWithToast(): (mutations: Mutation[], toastText: string) => Promise<boolean> {
  const enqueueMutations = useEnqueue();
  const { showSuccess } = useFeedback();

  return async (mutations, toastText) => {
    const isSaved = await enqueueMutations(mutations);
    if (isSaved) {
      showSuccess(toastText);
    }
    return isSaved;
  };
}
