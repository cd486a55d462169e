import { useEffect, useEffectEvent, useRef } from 'react';
import { splitIntoChunks } from '@footing/domain/arrays';
import { MAX_READ_MARKER_COUNT } from '@footing/domain/comments/readMarkers';
import type { Mutation } from '@footing/domain/mutations';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useUserSession } from './useUserSession';

/** Enqueues a read marker for `unreadIds` while the screen is visible. */
export function useMarkAsRead(unreadIds: string[], buildMutation: (ids: string[]) => Mutation): void {
  const session = useUserSession();
  const isScreenVisible = useIsScreenVisible();
  // A refused marker makes its records unread again, which must not enqueue it in a loop.
  const markedIdsRef = useRef(new Set<string>());

  const enqueueMarkers = useEffectEvent((ids: string[]) => {
    ids.forEach(id => markedIdsRef.current.add(id));
    session
      .enqueueMutations(splitIntoChunks(ids, MAX_READ_MARKER_COUNT).map(buildMutation))
      .catch(() => ids.forEach(id => markedIdsRef.current.delete(id)));
  });

  useEffect(() => {
    const newIds = unreadIds.filter(id => !markedIdsRef.current.has(id));
    if (isScreenVisible && newIds.length > 0) {
      enqueueMarkers(newIds);
    }
  }, [isScreenVisible, unreadIds]);
}
