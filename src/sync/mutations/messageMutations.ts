import { markAsRead } from '@footing/domain/comments/readMarkers';
import type { MessageMutations } from '@footing/domain/messages/contracts';
import { createMessage } from '@footing/domain/messages/createMessage';
import { i18n } from '../../i18n/i18n';
import type { MutationDefinitions } from './MutationDefinition';
import { getCreationKey, getNewRecordKeys, getThreadKey } from './orderingKeys';
import { getAuthorship, sendOwnedRecord, sendToCallable } from './senders';

export const messageMutations: MutationDefinitions<MessageMutations> = {
  createMessage: {
    isCreation: true,
    getOrdering: ({ messageId, attachmentIds }, companyId) => ({
      provides: [...getNewRecordKeys('messages', messageId), getThreadKey(companyId)],
      requires: attachmentIds.map(id => getCreationKey('documents', id)),
      follows: [getThreadKey(companyId)],
    }),
    getOptimisticChanges: (payload, _view, { companyId, actor, now }) => [
      { collection: 'messages', record: createMessage(payload, { companyId, userId: actor.userId, now }) },
    ],
    sendToServer: (payload, context) =>
      sendOwnedRecord(
        { collection: 'messages', record: createMessage(payload, getAuthorship(context)) },
        context,
      ),
    describeItem: ({ body }) => ({ title: i18n.t('messages:outboxTitle'), text: body }),
  },

  markMessagesRead: {
    isBackground: true,
    getOrdering: () => ({ provides: [] }),
    getOptimisticChanges({ messageIds }, view, { actor }) {
      const messages = messageIds.flatMap(id => view.findRecord('messages', id) ?? []);
      return markAsRead(messages, actor.userId).map(record => ({ collection: 'messages', record }));
    },
    sendToServer: sendToCallable,
  },
};
