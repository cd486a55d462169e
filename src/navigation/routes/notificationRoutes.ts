import type { LinkTarget } from '@footing/domain/notifications/appLinks';
import { PendingLinkScreen } from '../../screens/notifications/PendingLinkScreen';
import type { RouteTable } from './RouteTable';

export type NotificationRouteParams = {
  PendingLink: LinkTarget;
};

export const notificationRoutes: RouteTable<NotificationRouteParams> = {
  PendingLink: { getComponent: () => PendingLinkScreen },
};
