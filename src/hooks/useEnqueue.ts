import { useCallback } from 'react';
import { getErrorDetails } from '@footing/domain/errors';
import type { Mutation } from '@footing/domain/mutations';
import { useErrorMessage } from './useErrorMessage';
import { useFeedback } from './useFeedback';
import { useUserSession } from './useUserSession';

/** `companyId` defaults to the active company. */
export type EnqueueMutations = (mutations: Mutation[], companyId?: string) => Promise<boolean>;

/**
 * Returns a function that saves mutations to the outbox, all or none. If the phone cannot save them, it
 * shows the error and resolves false, and the caller keeps the user's input.
 */
export function useEnqueue(): EnqueueMutations {
  const session = useUserSession();
  const { showError } = useFeedback();
  const getErrorMessage = useErrorMessage();

  return useCallback(
    async (mutations, companyId) => {
      try {
        await session.enqueueMutations(mutations, companyId);
        return true;
      } catch (error) {
        showError(getErrorMessage(getErrorDetails(error)));
        return false;
      }
    },
    [session, showError, getErrorMessage],
  );
}
