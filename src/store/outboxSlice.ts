import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxItem } from '../sync/outbox/OutboxItem';

interface OutboxState {
  /** The signed-in user's items, of every company, oldest first. */
  items: OutboxItem[];
  /** Has an entry for each item with an unsettled request. Only uploads report more than 0. */
  sentBytesByItemId: Record<string, number>;
}

const initialState: OutboxState = { items: [], sentBytesByItemId: {} };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxItemsChanged(state, { payload: items }: PayloadAction<OutboxItem[]>) {
      state.items = items;
    },
    requestProgressed(state, { payload }: PayloadAction<{ itemId: string; sentBytes: number }>) {
      state.sentBytesByItemId[payload.itemId] = payload.sentBytes;
    },
    requestSettled(state, { payload: itemId }: PayloadAction<string>) {
      delete state.sentBytesByItemId[itemId];
    },
  },
});

export const { outboxItemsChanged, requestProgressed, requestSettled } = outboxSlice.actions;
