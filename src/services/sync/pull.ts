import { fetchSession } from '@services/session.service';
import type { Session } from '@typings/api';

import type { SyncContext } from './context';
import type { CacheQuery, Queries } from './queries';
import { getPrefetchRange } from './rules/retention';
import { findRunningJob } from './rules/views';

/** Loads everything that the user needs offline. Rejects when any request fails. */
export async function pullServerData(
  { http, queryClient, store, getUser, getToday }: SyncContext,
  queries: Queries,
  onSession: (session: Session) => Promise<void>,
): Promise<void> {
  await onSession(await fetchSession(http.api));

  const range = getPrefetchRange(getToday(), getUser().role);
  const pendingQueries: CacheQuery[] = [queries.getRoutesQuery(range)];
  if (getUser().role === 'admin') {
    pendingQueries.push(queries.yardsQuery, queries.teamQuery, queries.reviewQuery);
  }
  // An older running job drops out of the route response when an admin skips it.
  const runningJob = findRunningJob(store.getState().serverData, getUser().id);
  if (runningJob && runningJob.date < range.from) {
    pendingQueries.push(queries.getJobQuery(runningJob.id));
  }
  await Promise.all(
    pendingQueries.map(query => queryClient.fetchQuery({ ...query, staleTime: 0 })),
  );
}
