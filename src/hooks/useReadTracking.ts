import type { FlashListProps, ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import type { Mutation } from '@footing/domain/mutations';
import type { EpochMs } from '@footing/domain/records/types';
import { useMarkAsRead } from './useMarkAsRead';

/** A row of which only the edge is on screen does not count as visible. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0, viewAreaCoveragePercentThreshold: 5 };

interface ThreadRecord {
  id: string;
  createdAt: EpochMs;
}

interface ReadTracking {
  hasVisibleRows: boolean;
  /** The unread records after the visible rows, oldest first. All of them while no row is visible. */
  unreadIdsBelow: string[];
  /** Pass these to the thread's list. */
  viewabilityProps: Pick<FlashListProps<ThreadRecord>, 'viewabilityConfig' | 'onViewableItemsChanged'>;
}

/** Marks each of a thread's `unreadRecords` as read once its row is visible. */
export function useReadTracking(
  unreadRecords: ThreadRecord[],
  buildMutation: (ids: string[]) => Mutation,
): ReadTracking {
  const [visibleRecords, setVisibleRecords] = useState<ThreadRecord[]>([]);
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ThreadRecord>[] }) =>
      setVisibleRecords(viewableItems.map(({ item }) => item)),
    [],
  );

  const visibleUnreadIds = useMemo(
    () => unreadRecords.map(({ id }) => id).filter(id => visibleRecords.some(record => record.id === id)),
    [unreadRecords, visibleRecords],
  );
  useMarkAsRead(visibleUnreadIds, buildMutation);

  const lastVisibleTime = visibleRecords.at(-1)?.createdAt ?? 0;
  return {
    hasVisibleRows: visibleRecords.length > 0,
    unreadIdsBelow: unreadRecords.filter(record => record.createdAt > lastVisibleTime).map(({ id }) => id),
    viewabilityProps: { viewabilityConfig: VIEWABILITY_CONFIG, onViewableItemsChanged },
  };
}
