export interface AccountCallables {
  deleteAccount: { request: Record<string, never>; response: null };
}

export type AccountErrorCode = 'last-admin';
