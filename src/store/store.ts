import { combineSlices, configureStore } from '@reduxjs/toolkit';
import type { Store } from '@reduxjs/toolkit';

import { preferencesSlice } from './preferencesSlice';
import { serverDataSlice } from './serverDataSlice';
import { sessionSlice } from './sessionSlice';
import { syncSlice } from './syncSlice';

const reducer = combineSlices(preferencesSlice, serverDataSlice, sessionSlice, syncSlice);

export type RootState = ReturnType<typeof reducer>;
export type AppStore = Store<RootState>;

export function createStore(): AppStore {
  return configureStore({
    reducer,
    // Both development checks walk the whole cache at every action.
    middleware: getDefault => getDefault({ immutableCheck: false, serializableCheck: false }),
  });
}
