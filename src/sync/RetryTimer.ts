const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Schedules one retry at a time, with exponential backoff and jitter. */
export class RetryTimer {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private scheduledRetry: (() => void) | null = null;

  get isScheduled(): boolean {
    return this.timer !== null;
  }

  scheduleRetry(onRetry: () => void): void {
    if (this.timer !== null) {
      return;
    }
    const maxDelayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.attemptCount, MAX_RETRY_DELAY_MS);
    this.attemptCount += 1;
    this.scheduledRetry = onRetry;
    this.timer = setTimeout(
      () => {
        this.timer = null;
        onRetry();
      },
      maxDelayMs * (0.5 + Math.random() / 2),
    );
  }

  /** Runs the scheduled retry at once, if there is one. */
  retryNow(): void {
    if (this.isScheduled) {
      this.resetBackoff();
      this.scheduledRetry?.();
    }
  }

  /** Makes the next failure start from the shortest delay. A scheduled retry still runs. */
  reportSuccess(): void {
    this.attemptCount = 0;
  }

  /** Cancels the scheduled retry and restarts the backoff. */
  resetBackoff(): void {
    if (this.timer !== null) {
      clearTimeout(this.timer);
    }
    this.timer = null;
    this.attemptCount = 0;
  }
}
