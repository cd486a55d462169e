import { DomainError } from '@footing/domain/errors';
import { outboxItemsChanged } from '../../store/outboxSlice';
import { createId } from '../createId';
import { SerialQueue } from '../SerialQueue';
import { estimateServerTime, type SessionContext } from '../SessionContext';
import { getOutboxPrefix } from '../storage/storageKeys';
import { readValues, removeValues, writeValues } from '../storage/storedValues';
import type { CompanyMutation, OutboxItem } from './OutboxItem';
import { ProviderIndex } from './ProviderIndex';

type ItemUpdate = Partial<Pick<OutboxItem, 'mutation' | 'status' | 'error' | 'wasSessionRefused'>>;

/** One user's unsent items: one storage value each, mirrored in the store. */
export class Outbox {
  items: OutboxItem[] = [];
  private readonly writeQueue = new SerialQueue();

  constructor(private readonly context: SessionContext) {}

  /** An unreadable value is left in storage: the outbox is never reset. */
  async restoreItems(storedKeys: string[]): Promise<void> {
    const keys = storedKeys.filter(key => key.startsWith(getOutboxPrefix(this.context.userId)));
    const items = await readValues<OutboxItem>(this.context.storage, keys);
    this.setItems(items.flatMap(item => item ?? []).sort((left, right) => left.createdAt - right.createdAt));
  }

  /** Saves all of `mutations` before showing them, or rejects with `storage-full` and keeps none. */
  addItems(mutations: CompanyMutation[]): Promise<void> {
    const { userId } = this.context;
    const serverTime = estimateServerTime(this.context);
    return this.writeQueue.runTask(async () => {
      const items = [...this.items];
      const providerIndex = new ProviderIndex(items);
      for (const { companyId, mutation } of mutations) {
        const previousItem = items.at(-1);
        const item: OutboxItem = {
          id: createId(),
          userId,
          companyId,
          mutation,
          dependsOn: providerIndex.findDependencies({ mutation, companyId }),
          status: 'pending',
          error: null,
          wasSessionRefused: false,
          createdAt: Math.max(serverTime, (previousItem?.createdAt ?? 0) + 1),
        };
        items.push(item);
        providerIndex.addItem(item);
      }
      if (!(await this.saveItems(items.slice(this.items.length)))) {
        throw new DomainError(
          'storage-full',
          `The storage refused itemCount=${mutations.length} outbox items`,
        );
      }
      this.setItems(items);
    });
  }

  /** When the storage refuses, a restart finds the previous state, and the server decides again. */
  updateItems(itemIds: string[], update: ItemUpdate): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const items = this.items.map(item => (itemIds.includes(item.id) ? { ...item, ...update } : item));
      await this.saveItems(items.filter(item => itemIds.includes(item.id)));
      this.setItems(items);
    });
  }

  /** Rejects with `storage-full` and keeps the item when the storage refuses. */
  removeItem(itemId: string): Promise<void> {
    return this.writeQueue.runTask(async () => {
      if (!(await removeValues(this.context.storage, [this.getItemKey(itemId)]))) {
        throw new DomainError('storage-full', `The storage refused to remove outbox itemId=${itemId}`);
      }
      this.setItems(this.items.filter(item => item.id !== itemId));
    });
  }

  waitUntilSaved(): Promise<void> {
    return this.writeQueue.waitUntilIdle();
  }

  private getItemKey(itemId: string): string {
    return `${getOutboxPrefix(this.context.userId)}${itemId}`;
  }

  private saveItems(items: OutboxItem[]): Promise<boolean> {
    return writeValues(
      this.context.storage,
      Object.fromEntries(items.map(item => [this.getItemKey(item.id), item])),
    );
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items;
    this.context.dispatch(outboxItemsChanged(items));
  }
}
