import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Empty unless `status` is `signedIn`. */
  userId: string;
  /** True when the server ended the last session. That user's unsent work is still stored. */
  hasExpired: boolean;
}

const initialState: SessionState = { status: 'restoring', userId: '', hasExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: userId }: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      userId,
      hasExpired: false,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<{ hasExpired: boolean }>): SessionState => ({
      status: 'signedOut',
      userId: '',
      hasExpired: payload.hasExpired,
    }),
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
