import { useState } from 'react';
import { useIsScreenVisible } from '../useIsScreenVisible';

/** Returns `firstUnreadId` as of when the screen became visible, so that the divider stays during reading. */
export function useDividerMessageId(firstUnreadId: string | undefined): string | undefined {
  const isScreenVisible = useIsScreenVisible();
  const [dividerMessageId, setDividerMessageId] = useState(firstUnreadId);

  if (!isScreenVisible && dividerMessageId !== firstUnreadId) {
    setDividerMessageId(firstUnreadId);
  }
  return dividerMessageId;
}
