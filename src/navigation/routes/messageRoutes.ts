import { ConversationScreen } from '../../screens/messages/ConversationScreen';
import type { RouteTable } from './RouteTable';

export type MessageRouteParams = {
  /** The active company's conversation, for staff. A client's is the Messages tab. */
  Conversation: undefined;
};

export const messageRoutes: RouteTable<MessageRouteParams> = {
  Conversation: { getComponent: () => ConversationScreen },
};
