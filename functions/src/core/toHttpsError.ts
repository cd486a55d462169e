import * as logger from 'firebase-functions/logger';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/v2/https';
import type { ErrorCode } from '@footing/domain/contracts';
import { DomainError, getErrorDetails, type ErrorDetails } from '@footing/domain/errors';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  'invalid-request': 'invalid-argument',
  'session-expired': 'unauthenticated',
  'permission-denied': 'permission-denied',
  'not-a-member': 'permission-denied',
  'role-not-allowed': 'permission-denied',
  'record-not-found': 'not-found',
  'server-unavailable': 'unavailable',
};

/** Every response carries ErrorDetails, which lets the app tell a server error from a network failure. */
export function toHttpsError(error: unknown): HttpsError {
  if (error instanceof DomainError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, getErrorDetails(error));
  }
  logger.error('Callable failed with an unhandled error', error);
  const details: ErrorDetails = { code: 'server-unavailable', params: {} };
  return new HttpsError('internal', 'Internal error; see the function logs', details);
}
