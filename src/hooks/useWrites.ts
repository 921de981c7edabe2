import type { Writes } from '@services/sync/writes';

import { useSyncEngine } from './useRuntime';

export type { IssueDraft, PhotoDraft, RouteDraft, YardDraft } from '@services/sync/writes';

export function useWrites(): Writes {
  return useSyncEngine().writes;
}
