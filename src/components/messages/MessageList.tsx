import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@footing/domain/messages/types';
import type { Mutation } from '@footing/domain/mutations';
import { UNCONFIRMED_UPDATED_AT } from '@footing/domain/records/types';
import { useDividerMessageId } from '../../hooks/messages/useDividerMessageId';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDrawDistance } from '../../hooks/useDrawDistance';
import { useReadTracking } from '../../hooks/useReadTracking';
import { selectRecords } from '../../store/selectors/recordSelectors';
import { selectUnreadMessages } from '../../store/selectors/summarySelectors';
import { createStyles } from '../../theme/createStyles';
import { ScrollToUnreadButton } from '../thread/ScrollToUnreadButton';
import { isFirstOfDay, isLastOfGroup } from './messageGroups';
import { MessageRow } from './MessageRow';

/** The list follows new messages only while the reader is within this fraction of a page from its end. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.15 };

export function MessageList(): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const drawDistanceProps = useDrawDistance();
  const listRef = useRef<FlashListRef<Message>>(null);
  const messages = useAppSelector(state => selectRecords(state, 'messages'));
  const unreadMessages = useAppSelector(selectUnreadMessages);
  const dividerMessageId = useDividerMessageId(unreadMessages[0]?.id);
  const { unreadIdsBelow, viewabilityPairs } = useReadTracking(unreadMessages, buildReadMarker);
  const lastMessage = messages.at(-1);
  const justSentId = lastMessage?.updatedAt === UNCONFIRMED_UPDATED_AT ? lastMessage.id : undefined;

  function findIndex(messageId: string | undefined): number | undefined {
    const index = messages.findIndex(message => message.id === messageId);
    return index < 0 ? undefined : index;
  }

  function scrollToMessage(messageId: string | undefined): void {
    const index = findIndex(messageId);
    if (index !== undefined) {
      void listRef.current?.scrollToIndex({ index });
    }
  }

  const [initialDivider] = useState(() => ({
    messageId: dividerMessageId,
    index: findIndex(dividerMessageId),
  }));
  const scrollToDivider = useEffectEvent(() => scrollToMessage(dividerMessageId));

  useEffect(() => {
    if (dividerMessageId !== initialDivider.messageId) {
      scrollToDivider();
    }
  }, [dividerMessageId, initialDivider]);

  useEffect(() => {
    if (justSentId) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [justSentId]);

  const renderMessage = useCallback(
    ({ item, index }: { item: Message; index: number }) => (
      <MessageRow
        message={item}
        isFirstOfDay={isFirstOfDay(item, messages[index - 1])}
        isFirstUnread={item.id === dividerMessageId}
        isLastOfGroup={isLastOfGroup(item, messages[index + 1])}
      />
    ),
    [messages, dividerMessageId],
  );

  return (
    <>
      <FlashList
        {...drawDistanceProps}
        ref={listRef}
        data={messages}
        keyExtractor={getMessageId}
        renderItem={renderMessage}
        initialScrollIndex={initialDivider.index}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        viewabilityConfigCallbackPairs={viewabilityPairs}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {unreadIdsBelow.length > 0 ? (
        <ScrollToUnreadButton
          label={t('newMessages', { count: unreadIdsBelow.length })}
          onPress={() => scrollToMessage(unreadIdsBelow[0])}
        />
      ) : null}
    </>
  );
}

function buildReadMarker(messageIds: string[]): Mutation {
  return { type: 'markMessagesRead', payload: { messageIds } };
}

function getMessageId(message: Message): string {
  return message.id;
}

const useStyles = createStyles(({ layout, spacing }) => ({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.md },
}));
