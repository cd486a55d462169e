import { OutboxScreen } from '../../screens/outbox/OutboxScreen';
import type { RouteTable } from './RouteTable';

export type OutboxRouteParams = {
  Outbox: undefined;
};

export const outboxRoutes: RouteTable<OutboxRouteParams> = {
  Outbox: { getComponent: () => OutboxScreen },
};
