import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import type { Message } from '@footing/domain/messages/types';
import { selectUnreadMessages } from '../../store/selectors/summarySelectors';
import { useAppSelector } from '../useAppSelector';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useMarkAsRead } from '../useMarkAsRead';

interface UnreadMessages {
  /** The first message that was unread when the user came to the conversation. */
  dividerMessageId: string | undefined;
  /** The unread messages below the visible ones, oldest first. */
  unseenIdsBelow: string[];
  onViewableItemsChanged: (change: { viewableItems: ViewToken<Message>[] }) => void;
}

/** Marks a message read once it is shown, with the screen focused and the app in the foreground. */
export function useUnreadMessages(): UnreadMessages {
  const unreadMessages = useAppSelector(selectUnreadMessages);
  const isScreenVisible = useIsScreenVisible();
  const [shownMessages, setShownMessages] = useState<Message[]>([]);
  const firstUnreadId = unreadMessages[0]?.id;
  const [dividerMessageId, setDividerMessageId] = useState(firstUnreadId);

  // The divider holds its position while the user reads.
  if (!isScreenVisible && dividerMessageId !== firstUnreadId) {
    setDividerMessageId(firstUnreadId);
  }

  const shownUnreadIds = useMemo(
    () => unreadMessages.map(({ id }) => id).filter(id => shownMessages.some(message => message.id === id)),
    [unreadMessages, shownMessages],
  );
  useMarkAsRead(shownUnreadIds, messageIds => ({ type: 'markMessagesRead', payload: { messageIds } }));

  const lastShownTime = shownMessages.at(-1)?.createdAt ?? Infinity;
  return {
    dividerMessageId,
    unseenIdsBelow: unreadMessages.filter(message => message.createdAt > lastShownTime).map(({ id }) => id),
    onViewableItemsChanged: useCallback(
      ({ viewableItems }) => setShownMessages(viewableItems.map(({ item }) => item)),
      [],
    ),
  };
}
