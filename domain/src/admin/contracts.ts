export interface AdminCallables {}

export type AdminErrorCode = never;
