import { isSameDay } from 'date-fns/isSameDay';
import { MINUTE_MS } from '@footing/domain/dates';
import type { Message } from '@footing/domain/messages/types';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

export function isFirstOfDay(message: Message, previousMessage: Message | undefined): boolean {
  return !previousMessage || !isSameDay(message.createdAt, previousMessage.createdAt);
}

/** Messages in quick succession, with the same author and readers, share the status under the last of them. */
export function isLastOfGroup(message: Message, nextMessage: Message | undefined): boolean {
  return (
    nextMessage?.authorUserId !== message.authorUserId ||
    nextMessage.readBy.length !== message.readBy.length ||
    nextMessage.createdAt - message.createdAt > MAX_GROUP_GAP_MS
  );
}
