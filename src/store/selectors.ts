import { createSelector } from '@reduxjs/toolkit';

import { applyQueue } from '@services/sync/rules/overlay';
import { hasFailed } from '@services/sync/rules/retry';
import type { Session } from '@typings/api';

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

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

export const selectYards = createSelector(
  (state: RootState) => selectDisplayedData(state).yards,
  (state: RootState) => state.serverData.lists.areYardsLoaded,
  (yards, areLoaded) =>
    areLoaded && Object.values(yards).sort((a, b) => nameCollator.compare(a.name, b.name)),
);

export function selectFailedCount(state: RootState): number {
  return state.sync.items.filter(hasFailed).length;
}
