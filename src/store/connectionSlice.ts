import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `connecting` lasts until the first request of a session succeeds or fails. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

const initialState: { status: ConnectionStatus } = { status: 'connecting' };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionStatusChanged(state, { payload: status }: PayloadAction<ConnectionStatus>) {
      state.status = status;
    },
  },
});

export const { connectionStatusChanged } = connectionSlice.actions;
