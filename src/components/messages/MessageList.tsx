import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Message } from '@footing/domain/messages/types';
import { UNCONFIRMED_UPDATED_AT } from '@footing/domain/records/types';
import { useUnreadMessages } from '../../hooks/messages/useUnreadMessages';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useDrawDistance } from '../../hooks/useDrawDistance';
import { selectRecords } from '../../store/selectors/recordSelectors';
import { createStyles } from '../../theme/createStyles';
import { Button } from '../common/Button';
import { isFirstOfDay, isLastOfGroup } from './messageGroups';
import { MessageRow } from './MessageRow';

/** The list follows new messages only while the reader is within this fraction of a page from its end. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.15 };
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

export function MessageList(): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const drawDistanceProps = useDrawDistance();
  const listRef = useRef<FlashListRef<Message>>(null);
  const messages = useAppSelector(state => selectRecords(state, 'messages'));
  const { dividerMessageId, unseenIdsBelow, onViewableItemsChanged } = useUnreadMessages();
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
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={onViewableItemsChanged}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {unseenIdsBelow.length > 0 ? (
        <Button
          size="small"
          icon={ArrowDown}
          label={t('newMessages', { count: unseenIdsBelow.length })}
          onPress={() => scrollToMessage(unseenIdsBelow[0])}
          style={styles.newMessagesButton}
        />
      ) : null}
    </>
  );
}

function getMessageId(message: Message): string {
  return message.id;
}

const useStyles = createStyles(({ layout, radius, shadows, spacing }) => ({
  content: { paddingHorizontal: layout.screenPadding, paddingBottom: spacing.md },
  newMessagesButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radius.pill,
    boxShadow: shadows.raised,
  },
}));
