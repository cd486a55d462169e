import type { TransactionMutations } from '@footing/domain/transactions/contracts';
import type { MutationDefinitions } from './MutationDefinition';

export const transactionMutations = {} as MutationDefinitions<TransactionMutations>;
