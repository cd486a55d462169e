import { MAX_COMMIT_DELAY_MS, type CompanyRecord, type EpochMs } from '@footing/domain/records/types';
import type { Unsubscribe } from '../../platform/device';
import type { CollectionScope } from '../../services/Backend';
import { collectionUpdated, type CollectionStatus, type CollectionUpdate } from '../../store/replicaReducer';
import { RetryTimer } from '../RetryTimer';
import { SerialQueue } from '../SerialQueue';
import type { SessionContext } from '../SessionContext';
import { getCollectionPrefix } from '../storage/storageKeys';
import { CollectionStorage, type SaveOptions } from './CollectionStorage';
import { isPriorityRecord } from './isPriorityRecord';
import type { SnapshotTimer } from './SnapshotTimer';

/** Covers writes that commit after the server time was read but carry an earlier timestamp. */
export const CURSOR_OVERLAP_MS = MAX_COMMIT_DELAY_MS;

/** Keeps one collection of one company current, in the store and in storage. */
export class CollectionReplica {
  private readonly storage: CollectionStorage;
  private readonly storageQueue = new SerialQueue();
  private readonly retryTimer = new RetryTimer();
  private historyRestoration: Promise<void> | null = null;
  private unsubscribe: Unsubscribe | null = null;
  private isBackfilling = false;
  private isStopped = false;

  constructor(
    private readonly context: SessionContext,
    private readonly scope: CollectionScope,
    private readonly snapshotTimer: SnapshotTimer,
  ) {
    const keyPrefix = getCollectionPrefix(context.userId, scope.companyId, scope.collection);
    this.storage = new CollectionStorage(context.storage, keyPrefix, record =>
      isPriorityRecord(scope.collection, record, context.userId) ? 'priority' : 'history',
    );
  }

  restorePriorityRecords(): Promise<CollectionUpdate> {
    return this.storageQueue.runTask(async () => {
      await this.storage.restoreManifest();
      const records = await this.storage.restorePartition('priority');
      return { collection: this.scope.collection, records, status: this.getStatus(!this.storage.hasHistory) };
    });
  }

  restoreHistory(): Promise<void> {
    this.historyRestoration ??= this.storageQueue.runTask(async () => {
      if (this.storage.hasHistory) {
        const records = await this.storage.restorePartition('history');
        this.dispatchUpdate({ records, status: this.getStatus(true) });
      }
    });
    return this.historyRestoration;
  }

  /** Replaces the listener. `serverTime` must have been read before this call. */
  async subscribeToServer(serverTime: EpochMs): Promise<void> {
    await this.restoreHistory();
    if (this.isStopped) {
      return;
    }
    // A retry can carry an older time than a reconnect since. The backfill must still reach the listener's start.
    const nextCursor = Math.max(serverTime - CURSOR_OVERLAP_MS, this.storage.progress.cursor ?? 0);
    let isCurrent = false;
    this.snapshotTimer.startWaiting(this.scope.collection);
    this.unsubscribe?.();
    this.unsubscribe = this.context.backend.replica.subscribeToChanges(
      this.scope,
      this.storage.progress.cursor ?? nextCursor,
      {
        onNext: ({ records, isFromServer }) => {
          if (isFromServer && !isCurrent) {
            isCurrent = true;
            this.snapshotTimer.stopWaiting(this.scope.collection);
            void this.applyRecords(records, { isFromListener: true, progress: { cursor: nextCursor } }).then(
              () => this.runBackfill(nextCursor, serverTime),
            );
          } else if (records.length > 0) {
            void this.applyRecords(records, { isFromListener: true });
          }
        },
        onError: () => {
          this.snapshotTimer.stopWaiting(this.scope.collection);
          this.scheduleRetry(serverTime);
        },
      },
    );
  }

  /** Shows `records` at once, and resolves when they are saved. */
  async applyRecords(records: CompanyRecord[], options: SaveOptions = {}): Promise<void> {
    if (records.length > 0) {
      this.dispatchUpdate({ records, isFromListener: options.isFromListener });
    }
    await this.restoreHistory();
    if (this.isStopped) {
      return;
    }
    await this.storageQueue.runTask(() => this.storage.saveChanges(records, options));
    if (options.progress) {
      this.dispatchUpdate({ status: this.getStatus(true) });
    }
  }

  /** Resolves when no storage write is in progress. */
  stopSync(): Promise<void> {
    this.isStopped = true;
    // The SDK's work would delay the next company's first paint. A stopped replica ignores its listener.
    this.context.scheduleAfterPaint(() => this.unsubscribe?.());
    this.retryTimer.resetBackoff();
    this.snapshotTimer.stopWaiting(this.scope.collection);
    return this.storageQueue.waitUntilIdle();
  }

  private async runBackfill(cursor: EpochMs, serverTime: EpochMs): Promise<void> {
    if (this.isBackfilling) {
      return;
    }
    this.isBackfilling = true;
    try {
      while (!this.isStopped && !this.storage.progress.isBackfillComplete) {
        await this.fetchNextPage(cursor);
      }
      this.retryTimer.reportSuccess();
    } catch {
      this.scheduleRetry(serverTime);
    } finally {
      this.isBackfilling = false;
    }
  }

  private async fetchNextPage(cursor: EpochMs): Promise<void> {
    const { replica } = this.context.backend;
    const { isPriorityComplete, backfillPosition } = this.storage.progress;
    if (this.scope.collection === 'transactions' && !isPriorityComplete) {
      await this.applyRecords(await replica.fetchOpenFlags(this.scope.companyId), {
        progress: { isPriorityComplete: true },
      });
      return;
    }
    const { records, nextPosition } = await replica.fetchBackfillPage(this.scope, cursor, backfillPosition);
    const progress = nextPosition
      ? { backfillPosition: nextPosition }
      : { backfillPosition: null, isPriorityComplete: true, isBackfillComplete: true };
    await this.applyRecords(records, { progress });
  }

  private scheduleRetry(serverTime: EpochMs): void {
    if (!this.isStopped) {
      this.dispatchUpdate({ status: { hasError: true } });
      this.retryTimer.scheduleRetry(() => this.subscribeToServer(serverTime));
    }
  }

  private getStatus(isRestored: boolean): CollectionStatus {
    const { isPriorityComplete, isBackfillComplete } = this.storage.progress;
    return { isRestored, isPriorityComplete, isComplete: isRestored && isBackfillComplete, hasError: false };
  }

  private dispatchUpdate(update: Omit<CollectionUpdate, 'collection'>): void {
    if (!this.isStopped) {
      this.context.dispatch(collectionUpdated({ ...this.scope, ...update }));
    }
  }
}
