import { fetchJob, fetchReviewJobs } from '@services/job.service';
import { fetchRoutes } from '@services/route.service';
import type { RouteList } from '@services/route.service';
import { fetchTeam } from '@services/team.service';
import { fetchYards } from '@services/yard.service';
import type { VersionedResponse } from '@services/httpClient';
import type { DateRange, Yard } from '@typings/api';

import type { Cache, Refresh } from './cache';
import type { SyncContext } from './context';
import { getPrefetchRange } from './rules/retention';
import { findChangedDates } from './rules/routeChanges';
import { isInRange, storeRoutes } from './rules/serverData';
import type { ServerData } from './types';

/** Options for react-query. The result goes into the cache, so the query's own data is null. */
export interface CacheQuery {
  queryKey: string[];
  queryFn: () => Promise<null>;
}

export interface Queries {
  getRoutesQuery(range: DateRange): CacheQuery;
  getJobQuery(jobId: string): CacheQuery;
  yardsQuery: CacheQuery;
  teamQuery: CacheQuery;
  reviewQuery: CacheQuery;
}

interface VersionedRefresh<Body> extends Pick<Refresh<Body>, 'apply' | 'onStored'> {
  fetch(etag: string | undefined): Promise<VersionedResponse<Body> | null>;
  /** The tables that the response fills. The ETag is invalid once anything else changes them. */
  tableNames: (keyof ServerData)[];
}

export function createQueries(
  { http: { api }, store, getUser, getToday }: SyncContext,
  cache: Cache,
  onRoutesChanged: (dates: string[]) => void,
): Queries {
  const versions = new Map<string, { etag: string | undefined; data: ServerData }>();

  function createQuery<Response>(queryKey: string[], refresh: Refresh<Response>): CacheQuery {
    return { queryKey, queryFn: () => cache.refresh(refresh).then(() => null) };
  }

  function createVersionedQuery<Body>(key: string[], refresh: VersionedRefresh<Body>): CacheQuery {
    function getValidEtag(data: ServerData): string | undefined {
      const version = versions.get(key.join());
      const isUnchanged = refresh.tableNames.every(name => version?.data[name] === data[name]);
      return isUnchanged ? version?.etag : undefined;
    }

    return createQuery(key, {
      async fetch() {
        const sentEtag = getValidEtag(store.getState().serverData);
        const response = await refresh.fetch(sentEtag);
        return response && { ...response, sentEtag };
      },
      apply: (draft, { data }) => refresh.apply(draft, data),
      onStored(result, { data, etag, sentEtag }) {
        // The answer to an ETag may be partial, so it relies on the tables that the ETag describes.
        const isBaseUnchanged = sentEtag === undefined || sentEtag === getValidEtag(result.before);
        const isEtagValid = result.isExact && isBaseUnchanged;
        versions.set(key.join(), { etag: isEtagValid ? etag : undefined, data: result.after });
        refresh.onStored?.(result, data);
      },
    });
  }

  function getRoutesQuery(requested: DateRange): CacheQuery {
    const prefetched = getPrefetchRange(getToday(), getUser().role);
    const isCovered = isInRange(requested.from, prefetched) && isInRange(requested.to, prefetched);
    const range = isCovered ? prefetched : requested;
    return createVersionedQuery<RouteList>(['routes', range.from, range.to], {
      tableNames: ['routes', 'jobs'],
      fetch: etag => fetchRoutes(api, range, etag),
      apply: (draft, { items, unchangedMowerIds }) =>
        storeRoutes(draft, range, items, unchangedMowerIds),
      onStored: ({ before, after }) =>
        onRoutesChanged(
          findChangedDates(before, after, { mowerId: getUser().id, today: getToday() }),
        ),
    });
  }

  return {
    getRoutesQuery,
    getJobQuery: jobId =>
      createQuery(['jobs', 'detail', jobId], {
        fetch: () => fetchJob(api, jobId),
        apply(draft, { events, ...job }) {
          draft.jobs[jobId] = job;
          draft.jobEvents[jobId] = events;
        },
      }),
    yardsQuery: createVersionedQuery<{ items: Yard[] }>(['yards'], {
      tableNames: ['yards'],
      fetch: etag => fetchYards(api, etag),
      apply(draft, { items }) {
        draft.yards = Object.fromEntries(items.map(yard => [yard.id, yard]));
        draft.lists.areYardsLoaded = true;
      },
    }),
    teamQuery: createQuery(['team'], {
      fetch: () => fetchTeam(api),
      apply(draft, members) {
        draft.lists.team = members;
      },
    }),
    reviewQuery: createQuery(['review'], {
      fetch: () => fetchReviewJobs(api),
      apply(draft, jobs) {
        jobs.forEach(job => (draft.jobs[job.id] = job));
        draft.lists.reviewJobIds = jobs.map(job => job.id);
      },
    }),
  };
}
