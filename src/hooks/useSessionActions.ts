import type { SessionActions } from '@services/sessionManager';

import { useRuntime } from './useRuntime';

export function useSessionActions(): SessionActions {
  return useRuntime().session;
}
