export interface LedgerCallables {}

export type LedgerErrorCode = never;
