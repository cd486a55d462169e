import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

export const DEFAULT_TIMEOUT_MS = 45_000;

export interface WaitOptions {
  timeoutMs?: number;
  /** Names the condition in the timeout error. Defaults to the source of `checkCondition`. */
  description?: string;
}

/** Polls `checkCondition` and resolves its first truthy result. An error that it throws ends the wait. */
export async function waitUntil<Result>(
  checkCondition: () => Result | Promise<Result>,
  { timeoutMs = DEFAULT_TIMEOUT_MS, description = checkCondition.toString() }: WaitOptions = {},
): Promise<NonNullable<Result>> {
  const deadline = Date.now() + timeoutMs;
  do {
    const result = await checkCondition();
    if (result) {
      return result;
    }
    await delay(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);
  throw new Error(`Condition was not met within timeoutMs=${timeoutMs}: ${description}`);
}
