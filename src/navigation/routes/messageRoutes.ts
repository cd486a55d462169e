import type { RouteTable } from './RouteTable';

export type MessageRouteParams = {
  Conversation: undefined;
};

export const messageRoutes = {} as RouteTable<MessageRouteParams>;
