import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** After `expired`, the user's unsent work is still stored. After `accountDeleted`, nothing of theirs is. */
type SessionEndReason = 'expired' | 'accountDeleted';

interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  /** Empty unless `status` is `signedIn`. */
  userId: string;
  /** Null unless the server ended the last session. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = { status: 'restoring', userId: '', endReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload: userId }: PayloadAction<string>): SessionState => ({
      status: 'signedIn',
      userId,
      endReason: null,
    }),
    sessionEnded: (): SessionState => ({ status: 'signedOut', userId: '', endReason: null }),
    endReasonResolved: (state, { payload: endReason }: PayloadAction<SessionEndReason>): SessionState => ({
      ...state,
      endReason,
    }),
  },
});

export const { sessionStarted, sessionEnded, endReasonResolved } = sessionSlice.actions;
