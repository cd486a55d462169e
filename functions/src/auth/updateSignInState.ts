import { GrpcStatus } from 'firebase-admin/firestore';
import { DAY_MS } from '@footing/domain/dates';
import type { EpochMs } from '@footing/domain/records/types';
import { encodeFields } from '../core/encodeRecord';
import { decodeSnapshot, getReference } from '../core/records';
import { INITIAL_SIGN_IN_STATE, type SignInState } from './signInState';

const MAX_WRITE_ATTEMPTS = 20;
const CONFLICT_STATUSES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
];

/**
 * Stores the state that `computeUpdate` returns by compare-and-set, and recomputes it after a conflict.
 * A result is returned only once its state is stored, so parallel guesses are counted exactly.
 * A Firestore transaction would time out on its lock under such contention.
 */
export async function updateSignInState<Update extends { state: SignInState }>(
  userId: string,
  computeUpdate: (storedState: SignInState, now: EpochMs) => Update,
): Promise<Update> {
  const reference = getReference('signInCodes', userId);
  for (let attemptCount = 1; ; attemptCount++) {
    const snapshot = await reference.get();
    const storedState = decodeSnapshot<SignInState & { id: string }>(snapshot) ?? INITIAL_SIGN_IN_STATE;
    const now = Date.now();
    const update = computeUpdate(storedState, now);
    if (update.state === storedState) {
      return update;
    }

    const { code, failedAttemptCount, unlockAt, requestedAt } = update.state;
    // deleteAt is the field of the TTL policy.
    const data = encodeFields({ code, failedAttemptCount, unlockAt, requestedAt, deleteAt: now + DAY_MS });
    try {
      await (snapshot.updateTime
        ? reference.update(data, { lastUpdateTime: snapshot.updateTime })
        : reference.create(data));
      return update;
    } catch (error) {
      const isConflict = CONFLICT_STATUSES.includes((error as { code?: unknown }).code);
      if (!isConflict || attemptCount === MAX_WRITE_ATTEMPTS) {
        throw error;
      }
    }
  }
}
