import type { Writes } from '@services/sync/writes';

import { useSyncEngine } from './useRuntime';

export function useWrites(): Writes {
  return useSyncEngine().writes;
}
