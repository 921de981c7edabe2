import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { PhotoQuality } from '@services/capture/proofPhoto';
import type { Language } from '@typings/api';

export type LanguagePreference = 'system' | Language;

/** They belong to the phone, so they outlast a sign-out. */
export interface Preferences {
  language: LanguagePreference;
  photoQuality: PhotoQuality;
}

const initialState: Preferences = { language: 'system', photoQuality: 'standard' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
