export interface DocumentMutations {}

export interface DocumentCallables {}

export type DocumentErrorCode = never;
