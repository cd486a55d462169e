import type { OutboxItem } from './OutboxItem';

/** Maps the id of each blocked item to the failed item that it requires, directly or through others. */
export function findBlockingItems(items: OutboxItem[]): Map<string, OutboxItem> {
  const failedItemsById = new Map(
    items.filter(item => item.status === 'failed').map(item => [item.id, item]),
  );
  const blockingItems = new Map<string, OutboxItem>();
  for (const item of items.filter(({ status }) => status === 'pending')) {
    for (const { itemId, isRequired } of item.dependsOn) {
      const blockingItem = failedItemsById.get(itemId) ?? blockingItems.get(itemId);
      if (isRequired && blockingItem) {
        blockingItems.set(item.id, blockingItem);
      }
    }
  }
  return blockingItems;
}

/** Returns the pending items that wait for no other item. */
export function findSendableItems(items: OutboxItem[]): OutboxItem[] {
  const blockingItems = findBlockingItems(items);
  const activeItems = items.filter(item => item.status === 'pending' && !blockingItems.has(item.id));
  const activeItemIds = new Set(activeItems.map(item => item.id));
  return activeItems.filter(item => !item.dependsOn.some(({ itemId }) => activeItemIds.has(itemId)));
}
