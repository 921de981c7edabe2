import { useMemo } from 'react';

import type { TeamMember } from '@typings/api';

import { useTeam } from './useTeam';

/** Returns the team query narrowed to the members who can be given a route, mowers first. */
export function useActiveMembers(): ReturnType<typeof useTeam> {
  const team = useTeam();
  const data = useMemo(() => {
    const getRoleRank = (member: TeamMember): number => Number(member.role === 'admin');
    return team.data
      ?.filter(member => member.status === 'active')
      .sort((a, b) => getRoleRank(a) - getRoleRank(b));
  }, [team.data]);
  return { ...team, data };
}
