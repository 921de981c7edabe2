import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

import type { Runtime } from '@services/runtime';
import type { SyncEngine } from '@services/sync/engine';
import type { RootState } from '@store/store';

import { useLastValue } from './useLastValue';

export const RuntimeContext = createContext<Runtime | null>(null);

export const useAppSelector = useSelector.withTypes<RootState>();

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('useRuntime must be called inside RuntimeProvider');
  }
  return runtime;
}

export function useSyncEngine(): SyncEngine {
  const engine = useLastValue(useRuntime().session.getEngine());
  if (!engine) {
    throw new Error('useSyncEngine requires a signed-in user');
  }
  return engine;
}
