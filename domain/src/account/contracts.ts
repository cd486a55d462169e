export interface AccountCallables {
  deleteAccount: { request: Record<string, never>; response: null };
  getAccountStatus: { request: { userId: string }; response: { isDeleted: boolean } };
}

export type AccountErrorCode = 'last-admin';
