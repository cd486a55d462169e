import { DAY_MS } from '@footing/domain/dates';
import type { EpochMs } from '@footing/domain/records/types';
import { createCompareAndSetBatch, retryOnConflict } from '../core/compareAndSet';
import { encodeFields } from '../core/encodeRecord';
import { decodeSnapshot, getReference } from '../core/records';
import { INITIAL_SIGN_IN_STATE, type SignInState } from './signInState';

/**
 * Stores the state that `computeUpdate` returns, and recomputes it after a conflict.
 * A result is returned only once its state is stored, so parallel guesses are counted exactly.
 */
export function updateSignInState<Update extends { state: SignInState }>(
  userId: string,
  computeUpdate: (storedState: SignInState, now: EpochMs) => Update,
): Promise<Update> {
  return retryOnConflict(async () => {
    const snapshot = await getReference('signInCodes', userId).get();
    const storedState = decodeSnapshot<SignInState & { id: string }>(snapshot) ?? INITIAL_SIGN_IN_STATE;
    const now = Date.now();
    const update = computeUpdate(storedState, now);
    if (update.state !== storedState) {
      const { code, failedAttemptCount, unlockAt, requestedAt } = update.state;
      // deleteAt is the field of the TTL policy.
      const fields = { code, failedAttemptCount, unlockAt, requestedAt, deleteAt: now + DAY_MS };
      await createCompareAndSetBatch(snapshot, encodeFields(fields)).commit();
    }
    return update;
  });
}
