import type { SessionStatus } from '@store/sessionSlice';

import { useAppSelector } from './useRuntime';

export function useSessionStatus(): SessionStatus {
  return useAppSelector(state => state.session.status);
}
