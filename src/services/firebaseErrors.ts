import type { ErrorCode } from '@footing/domain/contracts';
import { DomainError } from '@footing/domain/errors';

const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'offline',
  'auth/invalid-refresh-token': 'session-expired',
  'auth/invalid-user-token': 'session-expired',
  'auth/user-disabled': 'session-expired',
  'auth/user-token-expired': 'session-expired',
  // The Functions SDK reports a network failure as `internal`.
  'functions/internal': 'offline',
  'functions/deadline-exceeded': 'offline',
  'functions/unauthenticated': 'session-expired',
  // Firestore's codes have no prefix.
  unavailable: 'offline',
  unauthenticated: 'session-expired',
  'permission-denied': 'permission-denied',
  'invalid-argument': 'invalid-request',
  'not-found': 'record-not-found',
};

interface FirebaseErrorFields {
  code?: unknown;
  message?: string;
  /** Present on every error that one of our callables returns. */
  details?: { code?: ErrorCode; params?: DomainError['params'] };
}

/** An unlisted Firebase code counts as transient: it can come from a proxy or an outage. */
export function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  const { code, message = String(error), details } = (error ?? {}) as FirebaseErrorFields;
  if (details?.code) {
    return new DomainError(details.code, message, details.params);
  }
  if (typeof code !== 'string') {
    return new DomainError('unexpected', message);
  }
  return new DomainError(ERROR_CODE_BY_FIREBASE_CODE[code] ?? 'server-unavailable', `${code}: ${message}`);
}

export function throwDomainError(error: unknown): never {
  throw toDomainError(error);
}
