import { selectRunningJob } from '@store/selectors';
import type { Job } from '@typings/api';

import { useAppSelector } from './useRuntime';
import { useSession } from './useSession';

/** The user's job in progress, whatever its date. */
export function useRunningJob(): Job | undefined {
  const { user } = useSession();
  return useAppSelector(state => selectRunningJob(state, user.id));
}
