import type { RouteTable } from './RouteTable';

export type TransactionRouteParams = {
  TransactionDetail: { transactionId: string };
  TransactionReview: undefined;
  TransactionForm: { transactionId?: string };
};

export const transactionRoutes = {} as RouteTable<TransactionRouteParams>;
