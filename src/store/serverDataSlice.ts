import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_SERVER_DATA } from '@services/sync/rules/serverData';
import type { ServerData } from '@services/sync/types';

import { signedOut } from './sessionSlice';

export const serverDataSlice = createSlice({
  name: 'serverData',
  initialState: EMPTY_SERVER_DATA,
  reducers: {
    serverDataChanged: (_state, action: PayloadAction<ServerData>) => action.payload,
  },
  extraReducers: builder => builder.addCase(signedOut, () => EMPTY_SERVER_DATA),
});

export const { serverDataChanged } = serverDataSlice.actions;
