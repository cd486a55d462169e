import { withTimeout } from './withTimeout';

/**
 * The SDK leaves a record with a pending write out of a query on `updatedAt`. An accepted write then reaches
 * the listener, but a rejected one changes nothing, so only a repeated read finds its record.
 */
export class WriteTracker {
  private readonly pendingWrites = new Set<Promise<unknown>>();
  private rejectedWriteCount = 0;

  trackWrite(write: Promise<void>): Promise<void> {
    const settledWrite: Promise<unknown> = write
      .catch(() => (this.rejectedWriteCount += 1))
      .then(() => this.pendingWrites.delete(settledWrite));
    this.pendingWrites.add(settledWrite);
    return write;
  }

  /** Repeats `runRead` until no write that overlapped it was rejected. */
  async readWithoutRejectedWrites<Result>(runRead: () => Promise<Result>): Promise<Result> {
    const previousRejectedCount = this.rejectedWriteCount;
    const result = await runRead();
    await withTimeout(Promise.all(this.pendingWrites));
    return this.rejectedWriteCount === previousRejectedCount
      ? result
      : this.readWithoutRejectedWrites(runRead);
  }
}
