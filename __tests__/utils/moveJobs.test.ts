import { planJobMove } from '@utils/moveJobs';
import { MAX_STOPS_PER_ROUTE } from '@utils/routeDraft';

import { buildRoute, createYardIds, TUESDAY, WEDNESDAY } from './planningFixtures';

const TO_WEDNESDAY = { mowerId: null, date: WEDNESDAY };
const TO_TASHA = { mowerId: 'tasha', date: null };

/** Moves every job of the first route. */
const moveFirstRoute = (routes, target, overrides = {}) =>
  planJobMove({
    jobs: routes[0].jobs,
    target,
    routes,
    activeMowerIds: ['luis', 'tasha'],
    ...overrides,
  });

const buildAddition = (mowerId, date, yardIds) => ({ mowerId, date, yardIds, removedYardIds: [] });
const buildRemoval = (mowerId, date, removedYardIds) => ({
  mowerId,
  date,
  yardIds: [],
  removedYardIds,
});

describe('planJobMove', () => {
  it("moves a day's jobs to another date and keeps their mowers", () => {
    const routes = [buildRoute('luis', TUESDAY, ['a', 'b']), buildRoute('tasha', TUESDAY, ['c'])];

    const { changes } = moveFirstRoute(routes, TO_WEDNESDAY, {
      jobs: routes.flatMap(route => route.jobs),
    });

    expect(changes).toEqual([
      buildAddition('luis', WEDNESDAY, ['a', 'b']),
      buildAddition('tasha', WEDNESDAY, ['c']),
      buildRemoval('luis', TUESDAY, ['a', 'b']),
      buildRemoval('tasha', TUESDAY, ['c']),
    ]);
  });

  it("appends to another mower's route", () => {
    const routes = [buildRoute('luis', TUESDAY, ['a']), buildRoute('tasha', TUESDAY, ['x'])];

    expect(moveFirstRoute(routes, TO_TASHA).changes[0]).toEqual(
      buildAddition('tasha', TUESDAY, ['x', 'a']),
    );
  });

  it('leaves started, completed and skipped jobs alone', () => {
    const routes = [
      buildRoute('luis', TUESDAY, ['a:completed', 'b:skipped', 'c:in_progress', 'd']),
    ];

    expect(moveFirstRoute(routes, TO_WEDNESDAY).movedJobs.map(job => job.yardId)).toEqual(['d']);
  });

  it('writes nothing when the target is where the jobs are', () => {
    expect(moveFirstRoute([buildRoute('tasha', TUESDAY, ['a'])], TO_TASHA).changes).toEqual([]);
  });

  it.each(['luis', 'tasha'])(
    'adds no second job for a yard that %s visits on the target date',
    mowerId => {
      const routes = [buildRoute('luis', TUESDAY, ['a']), buildRoute(mowerId, WEDNESDAY, ['a'])];

      expect(moveFirstRoute(routes, TO_WEDNESDAY).changes).toEqual([
        buildRemoval('luis', TUESDAY, ['a']),
      ]);
    },
  );

  it('merges two jobs of one yard that move to the same route', () => {
    const routes = [buildRoute('luis', '2027-06-01', ['a']), buildRoute('luis', TUESDAY, ['a'])];

    const { changes } = moveFirstRoute(routes, TO_WEDNESDAY, {
      jobs: routes.flatMap(route => route.jobs),
    });

    expect(changes).toEqual([
      buildAddition('luis', WEDNESDAY, ['a']),
      buildRemoval('luis', '2027-06-01', ['a']),
      buildRemoval('luis', TUESDAY, ['a']),
    ]);
  });

  it.each([
    ['skipped_on_target', ['a:skipped'], ['luis']],
    ['route_full', createYardIds(MAX_STOPS_PER_ROUTE), ['luis']],
    ['inactive_mower', [], []],
  ])('keeps a job in its route for the blocker %s', (blocker, targetStops, activeMowerIds) => {
    const routes = [buildRoute('luis', TUESDAY, ['a']), buildRoute('luis', WEDNESDAY, targetStops)];

    expect(moveFirstRoute(routes, TO_WEDNESDAY, { activeMowerIds })).toMatchObject({
      changes: [],
      blockedJobs: [{ blocker }],
    });
  });

  it('removes no other job when no route is cached', () => {
    const { changes } = moveFirstRoute([buildRoute('luis', TUESDAY, ['a'])], TO_WEDNESDAY, {
      routes: [],
    });

    expect(changes.flatMap(change => change.removedYardIds)).toEqual(['a']);
  });
});

describe('undoing a move', () => {
  it('is not possible when the jobs came from a deactivated mower', () => {
    expect(moveFirstRoute([buildRoute('sam', TUESDAY, ['a'])], TO_TASHA).undoChanges).toBeNull();
  });

  it('restores the original order of the source route', () => {
    const routes = [buildRoute('luis', TUESDAY, ['a', 'b:completed', 'c'])];

    expect(moveFirstRoute(routes, TO_WEDNESDAY).undoChanges[0]).toEqual(
      buildAddition('luis', TUESDAY, ['a', 'b', 'c']),
    );
  });

  it('keeps a job that the destination had before the move', () => {
    const routes = [buildRoute('luis', TUESDAY, ['a', 'b']), buildRoute('luis', WEDNESDAY, ['a'])];

    expect(moveFirstRoute(routes, TO_WEDNESDAY).undoChanges[1]).toEqual(
      buildRemoval('luis', WEDNESDAY, ['b']),
    );
  });
});
