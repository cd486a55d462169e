import type { FlashListProps } from '@shopify/flash-list';
import { useState } from 'react';
import type { Mutation } from '@footing/domain/mutations';
import type { EpochMs } from '@footing/domain/records/types';
import { useMarkAsRead } from './useMarkAsRead';

/** Leaves out the rows that a list shows for a frame while it finds its initial position. */
const MIN_VIEW_TIME_MS = 150;
// A row counts as visible once most of it is on screen. A tall row also counts once it fills half of the list.
const MOSTLY_VISIBLE_CONFIG = { minimumViewTime: MIN_VIEW_TIME_MS, itemVisiblePercentThreshold: 80 };
const HALF_PAGE_CONFIG = { minimumViewTime: MIN_VIEW_TIME_MS, viewAreaCoveragePercentThreshold: 50 };

interface ThreadRecord {
  id: string;
  createdAt: EpochMs;
}

type ViewabilityPairs = FlashListProps<ThreadRecord>['viewabilityConfigCallbackPairs'];

interface ReadTracking {
  /** The unread records after the visible rows, oldest first. All of them while no row is visible. */
  unreadIdsBelow: string[];
  /** The `viewabilityConfigCallbackPairs` of the thread's list. */
  viewabilityPairs: ViewabilityPairs;
}

/** Marks each of a thread's `unreadRecords` as read once its row is visible. */
export function useReadTracking(
  unreadRecords: ThreadRecord[],
  buildMutation: (ids: string[]) => Mutation,
): ReadTracking {
  const [mostlyVisibleRecords, setMostlyVisibleRecords] = useState<ThreadRecord[]>([]);
  const [halfPageRecords, setHalfPageRecords] = useState<ThreadRecord[]>([]);
  const [viewabilityPairs] = useState<ViewabilityPairs>([
    {
      viewabilityConfig: MOSTLY_VISIBLE_CONFIG,
      onViewableItemsChanged: ({ viewableItems }) =>
        setMostlyVisibleRecords(viewableItems.map(({ item }) => item)),
    },
    {
      viewabilityConfig: HALF_PAGE_CONFIG,
      onViewableItemsChanged: ({ viewableItems }) =>
        setHalfPageRecords(viewableItems.map(({ item }) => item)),
    },
  ]);
  const visibleRecords = [...mostlyVisibleRecords, ...halfPageRecords];

  const visibleIds = new Set(visibleRecords.map(({ id }) => id));
  const visibleUnreadIds = unreadRecords.map(({ id }) => id).filter(id => visibleIds.has(id));
  useMarkAsRead(visibleUnreadIds, buildMutation);

  const lastVisibleTime = Math.max(0, ...visibleRecords.map(record => record.createdAt));
  return {
    unreadIdsBelow: unreadRecords.filter(record => record.createdAt > lastVisibleTime).map(({ id }) => id),
    viewabilityPairs,
  };
}
