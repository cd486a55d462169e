import type { TransactionErrorCode } from '@footing/domain/transactions/contracts';
import type { ErrorMessages } from '../ErrorMessages';

export const transactions = {};

export const transactionsErrors = {} satisfies ErrorMessages<TransactionErrorCode>;
