import { DomainError } from '@footing/domain/errors';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Rejects with an `offline` DomainError after `timeoutMs`. The operation itself is not cancelled. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new DomainError('offline', `No response within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
