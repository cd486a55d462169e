import { TransactionDetailScreen } from '../../screens/transactions/TransactionDetailScreen';
import { TransactionFormScreen } from '../../screens/transactions/TransactionFormScreen';
import { TransactionReviewScreen } from '../../screens/transactions/TransactionReviewScreen';
import type { RouteTable } from './RouteTable';

export type TransactionRouteParams = {
  TransactionDetail: { transactionId: string };
  TransactionReview: { transactionId?: string } | undefined;
  TransactionForm: { transactionId?: string };
};

export const transactionRoutes: RouteTable<TransactionRouteParams> = {
  TransactionDetail: { getComponent: () => TransactionDetailScreen },
  TransactionReview: { getComponent: () => TransactionReviewScreen },
  TransactionForm: { getComponent: () => TransactionFormScreen, isForm: true },
};
