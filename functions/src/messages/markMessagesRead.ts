import { markAsRead } from '@footing/domain/comments/readMarkers';
import { markMessagesReadSchema } from '@footing/domain/messages/schemas';
import { defineMutation } from '../core/defineMutation';

export const markMessagesRead = defineMutation(
  { schema: markMessagesReadSchema, access: 'read' },
  async ({ messageIds }, { records, actor }) => {
    const messages = markAsRead(await records.findRecords('messages', messageIds), actor.userId);
    return { changes: messages.map(record => ({ collection: 'messages', record })) };
  },
);
