import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CompanySummary } from '@footing/domain/companies/types';
import type { EpochMs } from '@footing/domain/records/types';
import type { TodoTemplate } from '@footing/domain/staff/types';
import type { User } from '@footing/domain/users/types';

/** The signed-in user's data that belongs to no single company. It is saved on the phone. */
export interface AccountState {
  user: User | null;
  /** Sorted by company name. Null until the server has listed them once. */
  summaries: CompanySummary[] | null;
  /** The listener of `user` or of `summaries` has failed since the app started. It is not saved. */
  hasLoadError: boolean;
  /** Sorted by name. Null for a client, and until the server has listed them once. */
  todoTemplates: TodoTemplate[] | null;
  /** An attempt to list the templates has failed since the app started. */
  hasTemplatesError: boolean;
  /** Becomes the active company once its replica is restored. */
  selectedCompanyId: string | null;
  /** The server's clock minus the phone's. */
  serverTimeOffsetMs: number;
  /** By the phone's clock. */
  lastSyncedAt: EpochMs | null;
}

const initialState: AccountState = {
  user: null,
  summaries: null,
  hasLoadError: false,
  todoTemplates: null,
  hasTemplatesError: false,
  selectedCompanyId: null,
  serverTimeOffsetMs: 0,
  lastSyncedAt: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountUpdated(state, { payload }: PayloadAction<Partial<AccountState>>) {
      Object.assign(state, payload);
    },
  },
});

export const { accountUpdated } = accountSlice.actions;
