import { DomainError } from '@footing/domain/errors';

export const REQUEST_TIMEOUT_MS = 30_000;

export class TimeoutError extends DomainError {
  constructor(timeoutMs: number) {
    super('offline', `No response within timeoutMs=${timeoutMs}`);
  }
}

/** Rejects with a TimeoutError after `timeoutMs`. The operation itself is not cancelled. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
