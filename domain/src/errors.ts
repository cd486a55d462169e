import type { ErrorCode } from './contracts';

export type ErrorParams = Record<string, string | number>;

/** The serializable part of a DomainError. The app translates `code` and interpolates `params`. */
export interface ErrorDetails {
  code: ErrorCode;
  params: ErrorParams;
}

export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly params: ErrorParams;

  constructor(code: ErrorCode, message: string, params: ErrorParams = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.params = params;
  }
}

export function getErrorDetails(error: unknown): ErrorDetails {
  return error instanceof DomainError
    ? { code: error.code, params: error.params }
    : { code: 'unexpected', params: {} };
}

/** A transient error says nothing about the request itself, so the same request can succeed later. */
export function isTransientErrorCode(code: ErrorCode): boolean {
  return code === 'offline' || code === 'server-unavailable';
}
