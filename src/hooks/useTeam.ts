import type { TeamMember } from '@typings/api';

import { useCachedData } from './useCachedData';
import type { CachedData } from './useCachedData';
import { useAppSelector, useSyncEngine } from './useRuntime';

/** Members and open invites. For admins only. */
export function useTeam(): CachedData<TeamMember[]> {
  const team = useAppSelector(state => state.serverData.lists.team);
  return useCachedData(useSyncEngine().queries.teamQuery, team);
}
