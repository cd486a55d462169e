import { timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@footing/domain/auth/signInCode';
import { HOUR_MS, MINUTE_MS } from '@footing/domain/dates';
import { DomainError } from '@footing/domain/errors';
import type { EpochMs } from '@footing/domain/records/types';

const MAX_FAILED_ATTEMPTS = 5;
const LOCKOUT_MS = 15 * MINUTE_MS;
const RESEND_DELAY_MS = MINUTE_MS;
const MAX_REQUESTS_PER_HOUR = 10;

/** One user's current code and limits. */
export interface SignInState {
  code: { hash: string; expiresAt: EpochMs } | null;
  failedAttemptCount: number;
  unlockAt: EpochMs | null;
  /** When the recent codes were requested, ascending. */
  requestedAt: EpochMs[];
}

export const INITIAL_SIGN_IN_STATE: SignInState = {
  code: null,
  failedAttemptCount: 0,
  unlockAt: null,
  requestedAt: [],
};

export interface CodeAttempt {
  state: SignInState;
  /** Null if the code is accepted. It is returned and not thrown, because `state` must be stored first. */
  error: DomainError | null;
}

function buildWaitError(
  code: 'sign-in-locked' | 'sign-in-rate-limited',
  retryAt: EpochMs,
  now: EpochMs,
): DomainError {
  return new DomainError(code, `Sign-in is refused until retryAt=${retryAt}`, {
    count: Math.ceil((retryAt - now) / MINUTE_MS),
  });
}

function requireUnlocked({ unlockAt }: SignInState, now: EpochMs): void {
  if (unlockAt !== null && now < unlockAt) {
    throw buildWaitError('sign-in-locked', unlockAt, now);
  }
}

export function getResendDelayMs({ requestedAt }: SignInState, now: EpochMs): number {
  return Math.max(0, ...requestedAt.map(time => time + RESEND_DELAY_MS - now));
}

/** Replaces the code and keeps the attempt counter. Within the resend delay it returns `state` unchanged. */
export function issueCode(state: SignInState, codeHash: string, now: EpochMs): SignInState {
  requireUnlocked(state, now);
  if (getResendDelayMs(state, now) > 0) {
    return state;
  }
  const requestTimes = state.requestedAt.filter(time => time > now - HOUR_MS);
  if (requestTimes.length >= MAX_REQUESTS_PER_HOUR) {
    throw buildWaitError('sign-in-rate-limited', Math.min(...requestTimes) + HOUR_MS, now);
  }
  return {
    ...state,
    code: { hash: codeHash, expiresAt: now + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS },
    requestedAt: [...requestTimes, now],
  };
}

/** Undoes `issueCode` for an undelivered code, but keeps the attempts that were made in between. */
export function revokeCode(state: SignInState, codeHash: string, previousState: SignInState): SignInState {
  return state.code?.hash === codeHash
    ? { ...state, code: previousState.code, requestedAt: previousState.requestedAt }
    : state;
}

export function attemptCode(state: SignInState, codeHash: string, now: EpochMs): CodeAttempt {
  requireUnlocked(state, now);
  if (!state.code) {
    return { state, error: new DomainError('sign-in-code-expired', 'No code is outstanding for this user') };
  }
  const isExpired = now >= state.code.expiresAt;
  if (!isExpired && timingSafeEqual(Buffer.from(state.code.hash), Buffer.from(codeHash))) {
    return { state: INITIAL_SIGN_IN_STATE, error: null };
  }

  const failedAttemptCount = state.failedAttemptCount + 1;
  if (failedAttemptCount >= MAX_FAILED_ATTEMPTS) {
    const unlockAt = now + LOCKOUT_MS;
    return {
      state: { ...state, code: null, failedAttemptCount: 0, unlockAt },
      error: buildWaitError('sign-in-locked', unlockAt, now),
    };
  }
  const error = isExpired
    ? new DomainError('sign-in-code-expired', `The code is past expiresAt=${state.code.expiresAt}`)
    : new DomainError('sign-in-code-wrong', `Code mismatch; failedAttemptCount=${failedAttemptCount}`, {
        count: MAX_FAILED_ATTEMPTS - failedAttemptCount,
      });
  return { state: { ...state, failedAttemptCount }, error };
}
