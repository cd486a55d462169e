import type { CollectionName } from '@footing/domain/records/collections';
import { REQUEST_TIMEOUT_MS } from '../../services/withTimeout';

/** Limits the wait for a company's first server snapshots. The SDK reports no error for a stalled stream. */
export class SnapshotTimer {
  private readonly awaitedCollections = new Set<CollectionName>();
  private timeoutMs = REQUEST_TIMEOUT_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onTimeout: () => void) {}

  /** Each timeout doubles the next one, so that a large snapshot on a slow network still arrives. */
  startWaiting(collection: CollectionName): void {
    this.awaitedCollections.add(collection);
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.timeoutMs *= 2;
      this.onTimeout();
    }, this.timeoutMs);
  }

  stopWaiting(collection: CollectionName): void {
    this.awaitedCollections.delete(collection);
    if (this.awaitedCollections.size === 0) {
      clearTimeout(this.timer);
      this.timeoutMs = REQUEST_TIMEOUT_MS;
    }
  }
}
