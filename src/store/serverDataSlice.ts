import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_SERVER_DATA } from '@services/sync/rules/serverData';
import type { ServerData } from '@services/sync/types';

import { signedOut } from './sessionSlice';

export const serverDataSlice = createSlice({
  name: 'serverData',
  initialState: EMPTY_SERVER_DATA,
  reducers: {
    // Immer skips a frozen root. Freezing every cached record would delay the first screen.
    serverDataChanged: (_state, action: PayloadAction<ServerData>) => Object.freeze(action.payload),
  },
  extraReducers: builder => builder.addCase(signedOut, () => EMPTY_SERVER_DATA),
});

export const { serverDataChanged } = serverDataSlice.actions;
