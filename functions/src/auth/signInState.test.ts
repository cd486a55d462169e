import { HOUR_MS, MINUTE_MS } from '@footing/domain/dates';
import { attemptCode, getResendDelayMs, INITIAL_SIGN_IN_STATE, issueCode, revokeCode } from './signInState';

const ISSUED_STATE = issueCode(INITIAL_SIGN_IN_STATE, 'hash-1', 0);
const LOCKED_STATE = attemptCode({ ...ISSUED_STATE, failedAttemptCount: 4 }, 'hash-x', 0).state;
const TEN_REQUEST_TIMES = Array.from({ length: 10 }, (_, index) => index * MINUTE_MS);

describe('issueCode', () => {
  it('keeps the outstanding code within 60 seconds of its request', () => {
    expect(issueCode(ISSUED_STATE, 'hash-2', MINUTE_MS - 1)).toBe(ISSUED_STATE);
  });

  it('replaces the code after 60 seconds', () => {
    expect(issueCode(ISSUED_STATE, 'hash-2', MINUTE_MS).code.hash).toBe('hash-2');
  });

  it('keeps the attempt counter', () => {
    const state = issueCode({ ...ISSUED_STATE, failedAttemptCount: 3 }, 'hash-2', MINUTE_MS);

    expect(state.failedAttemptCount).toBe(3);
  });

  it('refuses the 11th request in an hour, with the minutes to wait', () => {
    const state = { ...ISSUED_STATE, requestedAt: TEN_REQUEST_TIMES };

    expect(() => issueCode(state, 'hash-2', 20 * MINUTE_MS)).toThrow(
      expect.objectContaining({ code: 'sign-in-rate-limited', params: { count: 40 } }),
    );
  });

  it('accepts a request once the oldest of 10 is an hour old', () => {
    const state = { ...ISSUED_STATE, requestedAt: TEN_REQUEST_TIMES };

    expect(issueCode(state, 'hash-2', HOUR_MS).code.hash).toBe('hash-2');
  });

  it('refuses a request during the lockout', () => {
    expect(() => issueCode(LOCKED_STATE, 'hash-2', 15 * MINUTE_MS - 1)).toThrow(
      expect.objectContaining({ code: 'sign-in-locked', params: { count: 1 } }),
    );
  });
});

describe('getResendDelayMs', () => {
  it('returns the remainder of the 60 seconds', () => {
    expect(getResendDelayMs(ISSUED_STATE, 18_000)).toBe(42_000);
  });
});

describe('attemptCode', () => {
  it('accepts the code until 10 minutes have passed', () => {
    expect(attemptCode(ISSUED_STATE, 'hash-1', 10 * MINUTE_MS - 1).error).toBeNull();
  });

  it('refuses the code after 10 minutes', () => {
    expect(attemptCode(ISSUED_STATE, 'hash-1', 10 * MINUTE_MS).error.code).toBe('sign-in-code-expired');
  });

  it('counts an expired code as a failure', () => {
    expect(attemptCode(ISSUED_STATE, 'hash-1', 10 * MINUTE_MS).state.failedAttemptCount).toBe(1);
  });

  it('clears the code and all limits on success', () => {
    const state = { ...ISSUED_STATE, failedAttemptCount: 4, requestedAt: TEN_REQUEST_TIMES };

    expect(attemptCode(state, 'hash-1', 0).state).toEqual(INITIAL_SIGN_IN_STATE);
  });

  it('invalidates the code at the lockout', () => {
    expect(attemptCode(LOCKED_STATE, 'hash-1', 15 * MINUTE_MS).error.code).toBe('sign-in-code-expired');
  });

  it('grants five new attempts after the lockout', () => {
    const now = 15 * MINUTE_MS;
    const state = issueCode(LOCKED_STATE, 'hash-2', now);

    expect(attemptCode(state, 'hash-x', now).error.params).toEqual({ count: 4 });
  });
});

describe('revokeCode', () => {
  const reissuedState = issueCode(ISSUED_STATE, 'hash-2', MINUTE_MS);

  it('restores the previous code and request times', () => {
    expect(revokeCode(reissuedState, 'hash-2', ISSUED_STATE)).toEqual(ISSUED_STATE);
  });

  it('keeps attempts that were made while the mail was being sent', () => {
    const { state } = attemptCode(reissuedState, 'hash-x', MINUTE_MS);

    expect(revokeCode(state, 'hash-2', ISSUED_STATE).failedAttemptCount).toBe(1);
  });

  it('keeps a newer code', () => {
    expect(revokeCode(reissuedState, 'hash-1', INITIAL_SIGN_IN_STATE)).toBe(reissuedState);
  });
});
