import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import type { SignOutReason } from '@services/credentials';
import type { Session } from '@typings/api';

export type SessionStatus = 'restoring' | 'signedOut' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  /** Set before `status` becomes `signedIn`, while the user's data loads. */
  session: Session | null;
  /** Null unless the server ended the session. */
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = { status: 'restoring', session: null, signOutReason: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged(state, action: PayloadAction<Session>) {
      state.session = action.payload;
    },
    signedIn(state) {
      state.status = 'signedIn';
      state.signOutReason = null;
    },
    signedOut: (_state, action: PayloadAction<SignOutReason | null>): SessionState => ({
      status: 'signedOut',
      session: null,
      signOutReason: action.payload,
    }),
  },
});

export const { sessionChanged, signedIn, signedOut } = sessionSlice.actions;
