import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ErrorDetails } from '@footing/domain/errors';

/** Results of background synchronization that the user has not been shown yet, oldest first. */
const initialState: ErrorDetails[] = [];

export const warningsSlice = createSlice({
  name: 'warnings',
  initialState,
  reducers: {
    warningRaised(state, { payload }: PayloadAction<ErrorDetails>) {
      state.push(payload);
    },
    warningDismissed(state) {
      state.shift();
    },
  },
});

export const { warningRaised, warningDismissed } = warningsSlice.actions;
