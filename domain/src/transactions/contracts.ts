export interface TransactionMutations {}

export interface TransactionCallables {}

export type TransactionErrorCode = never;
