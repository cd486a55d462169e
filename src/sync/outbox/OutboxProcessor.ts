import { getErrorDetails, isTransientErrorCode, type ErrorDetails } from '@footing/domain/errors';
import type { MutationResponse } from '@footing/domain/mutations';
import { REQUEST_TIMEOUT_MS, TimeoutError } from '../../services/withTimeout';
import { requestProgressed, requestSettled } from '../../store/outboxSlice';
import { selectViewBeforeItem } from '../../store/selectors/recordSelectors';
import { getDefinition } from '../mutations/mutationDefinitions';
import { RetryTimer } from '../RetryTimer';
import type { SessionContext } from '../SessionContext';
import { findSendableItems } from './dependencies';
import type { Outbox } from './Outbox';
import type { OutboxItem } from './OutboxItem';

const MAX_CONCURRENT_REQUESTS = { record: 6, upload: 2 };

type Lane = keyof typeof MAX_CONCURRENT_REQUESTS;

export interface OutboxListener {
  /** The item leaves the outbox only after this resolves, so its row is never missing. */
  onConfirmed: (item: OutboxItem, response: MutationResponse) => Promise<void>;
  onUnreachable: () => void;
  onTimeout: () => void;
}

/** Sends outbox items until the server confirms or refuses each. An item has at most one unsettled request. */
export class OutboxProcessor {
  /** Items that are being sent or discarded. */
  private readonly lockedItemIds = new Set<string>();
  private readonly itemIdsByLane: Record<Lane, Set<string>> = { record: new Set(), upload: new Set() };
  private readonly retryTimers = new Map<string, RetryTimer>();
  private readonly timeoutTimers = new Set<ReturnType<typeof setInterval>>();
  private status: 'paused' | 'running' | 'stopped' = 'paused';

  constructor(
    private readonly context: SessionContext,
    private readonly outbox: Outbox,
    private readonly listener: OutboxListener,
  ) {}

  /** Sends at once, also the items that are waiting out a backoff. */
  resumeSending(): void {
    this.setStatus('running');
    this.sendReadyItems();
  }

  pauseSending(): void {
    this.setStatus('paused');
  }

  stopSending(): void {
    this.setStatus('stopped');
    this.timeoutTimers.forEach(clearInterval);
  }

  sendReadyItems(): void {
    if (this.status !== 'running') {
      return;
    }
    for (const item of findSendableItems(this.outbox.items)) {
      const { lane = 'record' } = getDefinition(item.mutation);
      const isIdle = !this.lockedItemIds.has(item.id) && !this.retryTimers.get(item.id)?.isScheduled;
      if (isIdle && this.itemIdsByLane[lane].size < MAX_CONCURRENT_REQUESTS[lane]) {
        void this.processItem(item, lane);
      }
    }
  }

  async retryItem(itemId: string): Promise<void> {
    const item = this.outbox.items.find(({ id }) => id === itemId);
    if (item?.status === 'failed') {
      const { type, payload } = item.mutation;
      const view = selectViewBeforeItem(this.context.getState(), item);
      const mutation = {
        type,
        payload: getDefinition(item.mutation).rebasePayload?.(payload, view) ?? payload,
      };
      await this.outbox.updateItems([itemId], {
        mutation: mutation as OutboxItem['mutation'],
        status: 'pending',
        error: null,
      });
    }
    this.retryTimers.get(itemId)?.resetBackoff();
    this.sendReadyItems();
  }

  /** Resolves false for an item with an unsettled request, which may still take effect. */
  async discardItem(itemId: string): Promise<boolean> {
    const item = this.outbox.items.find(({ id }) => id === itemId);
    if (!item || this.lockedItemIds.has(itemId)) {
      return false;
    }
    this.lockedItemIds.add(itemId);
    try {
      const discardMutations = getDefinition(item.mutation).getDiscardMutations?.(item.mutation.payload);
      if (discardMutations) {
        await this.outbox.addItems(
          discardMutations.map(mutation => ({ companyId: item.companyId, mutation })),
        );
      }
      await this.outbox.removeItem(itemId);
      return true;
    } finally {
      this.lockedItemIds.delete(itemId);
      this.sendReadyItems();
    }
  }

  private setStatus(status: 'paused' | 'running' | 'stopped'): void {
    if (this.status !== 'stopped') {
      this.status = status;
    }
    this.retryTimers.forEach(timer => timer.resetBackoff());
    this.retryTimers.clear();
  }

  private async processItem(item: OutboxItem, lane: Lane): Promise<void> {
    this.lockedItemIds.add(item.id);
    this.itemIdsByLane[lane].add(item.id);
    const cancelTimeout = lane === 'record' ? this.startTimeout(item) : undefined;
    try {
      await this.sendItem(item);
    } catch (error) {
      if (error instanceof TimeoutError) {
        this.listener.onTimeout();
      }
      await this.handleFailure(item, getErrorDetails(error));
    }
    cancelTimeout?.();
    this.itemIdsByLane[lane].delete(item.id);
    this.lockedItemIds.delete(item.id);
    this.context.dispatch(requestSettled(item.id));
    this.sendReadyItems();
  }

  /** A timeout cannot cancel an SDK write, so it frees the item's slot and repeats. Uploads time out in FileStore. */
  private startTimeout(item: OutboxItem): () => void {
    const timer = setInterval(() => {
      this.itemIdsByLane.record.delete(item.id);
      this.listener.onTimeout();
      this.sendReadyItems();
    }, REQUEST_TIMEOUT_MS);
    this.timeoutTimers.add(timer);
    return () => {
      clearInterval(timer);
      this.timeoutTimers.delete(timer);
    };
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    const { backend, fileStore, localFiles, storage, dispatch } = this.context;
    const onProgress = (sentBytes: number): void =>
      dispatch(requestProgressed({ itemId: item.id, sentBytes }));
    onProgress(0);
    const sendContext = { item, backend, fileStore, localFiles, storage, onProgress };
    const response = await getDefinition(item.mutation).sendToServer(item.mutation.payload, sendContext);
    if (this.status !== 'stopped') {
      await this.listener.onConfirmed(item, response);
      // A confirmed item that cannot be removed is replayed, which changes nothing.
      await this.outbox.removeItem(item.id).catch(() => this.scheduleRetry(item));
    }
  }

  private async handleFailure(item: OutboxItem, error: ErrorDetails): Promise<void> {
    if (this.status === 'stopped') {
      return;
    }
    const isSessionRefusal = error.code === 'session-expired' || error.code === 'permission-denied';
    if (isTransientErrorCode(error.code)) {
      this.scheduleRetry(item);
      this.listener.onUnreachable();
    } else if (isSessionRefusal && !item.wasSessionRefused) {
      this.stopSending();
      this.context.expireSession();
    } else if (getDefinition(item.mutation).isBackground) {
      await this.outbox.removeItem(item.id).catch(() => this.scheduleRetry(item));
    } else {
      await this.outbox.updateItems([item.id], { status: 'failed', error });
    }
  }

  private scheduleRetry(item: OutboxItem): void {
    if (this.status === 'running') {
      const timer = this.retryTimers.get(item.id) ?? new RetryTimer();
      this.retryTimers.set(item.id, timer);
      timer.scheduleRetry(() => this.sendReadyItems());
    }
  }
}
