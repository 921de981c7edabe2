import { getErrorCode } from '@services/apiError';
import { fetchSession } from '@services/session.service';
import type { Session } from '@typings/api';

import type { Cache } from './cache';
import type { SyncContext } from './context';
import type { CacheQuery, Queries } from './queries';
import { getPrefetchRange, removeAdminData } from './rules/retention';
import { findRunningJob } from './rules/views';

interface PullOptions {
  cache: Cache;
  queries: Queries;
  onSession: (session: Session) => Promise<void>;
}

function listQueries({ store, getUser, getToday }: SyncContext, queries: Queries): CacheQuery[] {
  const user = getUser();
  const range = getPrefetchRange(getToday(), user.role);
  const list = [queries.getRoutesQuery(range)];
  if (user.role === 'admin') {
    list.push(queries.yardsQuery, queries.teamQuery, queries.reviewQuery);
  }
  // An older running job drops out of the route response when an admin skips it.
  const runningJob = findRunningJob(store.getState().serverData, user.id);
  if (runningJob && runningJob.date < range.from) {
    list.push(queries.getJobQuery(runningJob.id));
  }
  return list;
}

/** Loads everything that the user needs offline. Rejects when any request fails. */
export async function pullServerData(
  context: SyncContext,
  { cache, queries, onSession }: PullOptions,
): Promise<void> {
  const { http, queryClient, store, getUser } = context;
  await onSession(await fetchSession(http.api));
  if (getUser().role === 'mower' && store.getState().serverData.lists.areYardsLoaded) {
    await cache.update(data => removeAdminData(data, getUser().id));
  }
  await Promise.all(listQueries(context, queries).map(query => queryClient.fetchQuery(query)));

  // The connection works, so open screens and photos that failed without it can recover.
  void queryClient.refetchQueries({
    type: 'active',
    predicate: query => getErrorCode(query.state.error) === 'no_connection',
  });
}
