import type { CollectionName } from '@footing/domain/records/collections';
import type { MutationDescription } from '../../sync/mutations/MutationDefinition';
import { getDefinition, getOrdering } from '../../sync/mutations/mutationDefinitions';
import { getRecordKey } from '../../sync/mutations/orderingKeys';
import { findBlockingItems } from '../../sync/outbox/dependencies';
import type { OutboxItem } from '../../sync/outbox/OutboxItem';
import type { RootState } from '../createAppStore';
import { createAppSelector } from './createAppSelector';
import { selectOptimisticView } from './recordSelectors';

export function selectOutboxItems(state: RootState): OutboxItem[] {
  return state.outbox.items;
}

/** The items that hold the user's work, of every company. */
export const selectUnsentItems = createAppSelector([selectOutboxItems], items =>
  items.filter(item => !getDefinition(item.mutation).isBackground),
);

export function selectUnsentCount(state: RootState): number {
  return selectUnsentItems(state).length;
}

export const selectFailedCount = createAppSelector(
  [selectUnsentItems],
  items => items.filter(item => item.status === 'failed').length,
);

const selectBlockingItems = createAppSelector([selectOutboxItems], findBlockingItems);

/** Returns the failed item that `itemId` cannot be sent without. */
export function selectBlockingItem(state: RootState, itemId: string): OutboxItem | undefined {
  return selectBlockingItems(state).get(itemId);
}

/** Undefined unless the item has an unsettled request. */
export function selectSentBytes(state: RootState, itemId: string): number | undefined {
  return state.outbox.sentBytesByItemId[itemId];
}

export function selectItemDescription(state: RootState, { mutation }: OutboxItem): MutationDescription {
  return (
    getDefinition(mutation).describeItem?.(mutation.payload, selectOptimisticView(state)) ?? {
      title: '',
      text: '',
    }
  );
}

const selectItemsByKey = createAppSelector([selectUnsentItems], items => {
  const itemsByKey = new Map<string, OutboxItem>();
  for (const item of items) {
    for (const key of getOrdering(item).provides) {
      if (itemsByKey.get(key)?.status !== 'failed') {
        itemsByKey.set(key, item);
      }
    }
  }
  return itemsByKey;
});

/** Returns the unsent item that a record's row shows: its first failed one, or else its latest. */
export function selectRecordOutboxItem(
  state: RootState,
  collection: CollectionName,
  id: string,
): OutboxItem | undefined {
  return selectItemsByKey(state).get(getRecordKey(collection, id));
}
