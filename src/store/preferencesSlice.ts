import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Settings of this phone. They outlast a sign-out. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  isLockEnabled: boolean;
  /** The last user who was asked for their name. */
  namePromptUserId: string | null;
}

const initialState: Preferences = { appearance: 'system', isLockEnabled: false, namePromptUserId: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesUpdated(state, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesUpdated } = preferencesSlice.actions;
