import { MAX_STOPS_PER_ROUTE } from '@utils/routeDraft';
import { planWeek } from '@utils/weekPlan';

import {
  buildRoute,
  buildScheduledYard,
  buildYard,
  createYardIds,
  MONDAY,
  SUNDAY,
  TUESDAY,
  WEDNESDAY,
} from './planningFixtures';

const planTestWeek = input =>
  planWeek({
    weekStart: SUNDAY,
    today: SUNDAY,
    weekRoutes: [],
    activeMowerIds: ['luis', 'tasha'],
    ...input,
  });

describe('planWeek', () => {
  it('creates one route for each mower and day', () => {
    const yards = [
      buildScheduledYard('a'),
      buildScheduledYard('b', { mowerId: 'tasha' }),
      buildScheduledYard('c', { weekday: 3 }),
      buildScheduledYard('d'),
    ];

    expect(planTestWeek({ yards }).routes).toMatchObject([
      { mowerId: 'luis', date: TUESDAY, yardIds: ['a', 'd'] },
      { mowerId: 'tasha', date: TUESDAY, yardIds: ['b'] },
      { mowerId: 'luis', date: WEDNESDAY, yardIds: ['c'] },
    ]);
  });

  it('adds no job for a yard that was postponed to the following week', () => {
    const laterRoutes = [buildRoute('luis', '2027-06-14', ['a'])];

    expect(planTestWeek({ yards: [buildScheduledYard('a')], laterRoutes }).routes).toEqual([]);
  });

  it('plans a yard whose next visit is already planned', () => {
    const laterRoutes = [buildRoute('luis', '2027-06-15', ['a'])];

    expect(planTestWeek({ yards: [buildScheduledYard('a')], laterRoutes }).routes).toMatchObject([
      { yardIds: ['a'] },
    ]);
  });

  it('keeps the usual stop order, with yards that have none last', () => {
    const yards = [
      buildScheduledYard('a'),
      buildScheduledYard('b', { sequence: 2 }),
      buildScheduledYard('c', { sequence: 1 }),
    ];

    expect(planTestWeek({ yards }).routes[0].yardIds).toEqual(['c', 'b', 'a']);
  });

  it("appends to a route's existing stops", () => {
    const weekRoutes = [buildRoute('luis', TUESDAY, ['x'])];

    expect(
      planTestWeek({ yards: [buildScheduledYard('a')], weekRoutes }).routes[0].yardIds,
    ).toEqual(['x', 'a']);
  });

  it('adds nothing when it runs a second time', () => {
    const yards = [buildScheduledYard('a'), buildScheduledYard('b', { weekday: 3 })];
    const weekRoutes = planTestWeek({ yards }).routes.map(route =>
      buildRoute(route.mowerId, route.date, route.yardIds),
    );

    expect(planTestWeek({ yards, weekRoutes })).toEqual({
      routes: [],
      omittedYards: [],
      alreadyPlannedCount: 2,
    });
  });

  it('leaves out a yard that has a job on another day of that week', () => {
    const weekRoutes = [buildRoute('tasha', MONDAY, ['a'])];

    expect(planTestWeek({ yards: [buildScheduledYard('a')], weekRoutes }).routes).toEqual([]);
  });

  it.each([
    ['unscheduled', buildYard('a')],
    ['paused', buildScheduledYard('a', { isPaused: true })],
    ['archived', { ...buildScheduledYard('a'), archived: true }],
    ['between visits', buildScheduledYard('a', { intervalWeeks: 2, firstDate: '2027-06-01' })],
  ])('ignores a yard that is %s', (_, yard) => {
    expect(planTestWeek({ yards: [yard] })).toEqual({
      routes: [],
      omittedYards: [],
      alreadyPlannedCount: 0,
    });
  });

  it('names a yard whose mower is deactivated', () => {
    const yard = buildScheduledYard('a', { mowerId: 'sam' });

    expect(planTestWeek({ yards: [yard] })).toMatchObject({
      routes: [],
      omittedYards: [{ yard, reason: 'inactive_mower' }],
    });
  });

  it('names a yard whose day has passed', () => {
    const yard = buildScheduledYard('a');

    expect(planTestWeek({ yards: [yard], today: WEDNESDAY })).toMatchObject({
      routes: [],
      omittedYards: [{ yard, reason: 'date_passed' }],
    });
  });

  it('plans a yard that is due today', () => {
    expect(planTestWeek({ yards: [buildScheduledYard('a')], today: TUESDAY }).routes).toHaveLength(
      1,
    );
  });

  it('names the yards that exceed the stop limit', () => {
    const yards = createYardIds(MAX_STOPS_PER_ROUTE + 1).map(id => buildScheduledYard(id));

    expect(planTestWeek({ yards }).omittedYards).toEqual([
      { yard: yards.at(-1), reason: 'route_full' },
    ]);
  });
});
