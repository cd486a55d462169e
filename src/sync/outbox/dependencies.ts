import { getOrdering } from '../mutations/mutationDefinitions';
import type { Dependency, OutboxItem } from './OutboxItem';

export function findDependencies(
  newItem: Pick<OutboxItem, 'mutation' | 'companyId'>,
  earlierItems: OutboxItem[],
): Dependency[] {
  const { requires, follows, buildsOn } = getOrdering(newItem);
  const requiredKeys = new Set(requires);
  const followedKeys = new Set(follows);
  const baseKeys = new Set(buildsOn);
  return earlierItems.flatMap(item => {
    const { provides } = getOrdering(item);
    const isRequired = provides.some(
      key => requiredKeys.has(key) || (baseKeys.has(key) && item.status === 'pending'),
    );
    return isRequired || provides.some(key => followedKeys.has(key)) ? [{ itemId: item.id, isRequired }] : [];
  });
}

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
