import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { TodoFilter } from '@footing/domain/todos/todoFilters';
import type { AccountRouteParams } from './routes/accountRoutes';
import type { AdminRouteParams } from './routes/adminRoutes';
import type { DocumentRouteParams } from './routes/documentRoutes';
import type { LedgerRouteParams } from './routes/ledgerRoutes';
import type { MessageRouteParams } from './routes/messageRoutes';
import type { NotificationRouteParams } from './routes/notificationRoutes';
import type { OutboxRouteParams } from './routes/outboxRoutes';
import type { StaffRouteParams } from './routes/staffRoutes';
import type { TodoRouteParams } from './routes/todoRoutes';
import type { TransactionRouteParams } from './routes/transactionRoutes';

export type TabParams = {
  Home: undefined;
  Todos: { filter?: TodoFilter } | undefined;
  Transactions: { page?: 'flagged' | 'all'; flagState?: 'flagged' | 'answered' } | undefined;
  Messages: undefined;
};

export interface TabOptions {
  isTabBarHidden?: boolean;
}

export type StackParams = { Main: NavigatorScreenParams<TabParams> | undefined } & TodoRouteParams &
  TransactionRouteParams &
  DocumentRouteParams &
  MessageRouteParams &
  LedgerRouteParams &
  NotificationRouteParams &
  OutboxRouteParams &
  AccountRouteParams &
  StaffRouteParams &
  AdminRouteParams;

export type AppNavigation = StackNavigationProp<StackParams>;

export type StackRouteProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

export interface TabRouteProps<Name extends keyof TabParams> {
  route: RouteProp<TabParams, Name>;
}
