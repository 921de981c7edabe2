import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { SyncItem } from '@services/sync/types';

import { signedOut } from './sessionSlice';

export interface SyncState {
  /** The queue, in send order. */
  items: SyncItem[];
  /** Sent writes that lost to a newer change, until the user dismisses them. */
  lostEdits: SyncItem[];
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncedAt: string | null;
}

const initialState: SyncState = {
  items: [],
  lostEdits: [],
  isOnline: true,
  isSyncing: false,
  lastSyncedAt: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStateChanged(state, action: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { syncStateChanged } = syncSlice.actions;
