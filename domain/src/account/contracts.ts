export interface AccountCallables {}

export type AccountErrorCode = never;
