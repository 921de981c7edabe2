import { createSelector } from '@reduxjs/toolkit';

import { applyQueue } from '@services/sync/rules/overlay';
import { hasFailed } from '@services/sync/rules/retry';
import { EMPTY_SERVER_DATA } from '@services/sync/rules/serverData';
import { findRunningJob, isRangeLoaded, listRoutes } from '@services/sync/rules/views';
import type { ServerData } from '@services/sync/types';
import type { Session } from '@typings/api';
import { compareNames } from '@utils/compare';

import type { RootState } from './store';

export function selectSession(state: RootState): Session {
  if (!state.session.session) {
    throw new Error('selectSession requires a signed-in user');
  }
  return state.session.session;
}

export const selectDisplayedData = createSelector(
  (state: RootState) => state.serverData,
  (state: RootState) => state.sync.items,
  (state: RootState) => state.session.session?.user,
  (serverData, items, user) => (user ? applyQueue(serverData, items, user) : serverData),
);

/** Leaves out the team and review lists, which change at most syncs and affect no route. */
const selectRouteData = createSelector(
  (state: RootState) => selectDisplayedData(state).yards,
  (state: RootState) => selectDisplayedData(state).routes,
  (state: RootState) => selectDisplayedData(state).jobs,
  (state: RootState) => state.serverData.lists.routeDates,
  (yards, routes, jobs, routeDates): ServerData => ({
    ...EMPTY_SERVER_DATA,
    yards,
    routes,
    jobs,
    lists: { routeDates },
  }),
);

/** Memoized for each range, so screens that show the same dates share one result. */
export const selectRoutes = createSelector(
  selectRouteData,
  (_state: RootState, from: string) => from,
  (_state: RootState, _from: string, to: string) => to,
  (data, from, to) =>
    isRangeLoaded(data, { from, to }) ? listRoutes(data, { from, to }) : undefined,
);

export const selectRunningJob = createSelector(
  selectRouteData,
  (_state: RootState, mowerId: string) => mowerId,
  findRunningJob,
);

export const selectYards = createSelector(
  (state: RootState) => selectDisplayedData(state).yards,
  (state: RootState) => state.serverData.lists.areYardsLoaded,
  (yards, areLoaded) =>
    areLoaded && Object.values(yards).sort((a, b) => compareNames(a.name, b.name)),
);

export function selectFailedCount(state: RootState): number {
  return state.sync.items.filter(hasFailed).length;
}
