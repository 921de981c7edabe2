import { getYardOptions } from '@utils/yardOptions';

import { buildRoute, buildScheduledYard, buildYard, MONDAY, TUESDAY } from './planningFixtures';

const getOptions = input =>
  getYardOptions({ mowerId: 'luis', date: TUESDAY, weekRoutes: [], excludedYardIds: [], ...input });
const getOptionIds = input => getOptions(input).map(option => option.yard.id);

describe('getYardOptions', () => {
  it('lists due yards first and yards that have a job last', () => {
    const yards = [
      buildScheduledYard('onOtherRoute'),
      buildScheduledYard('planned'),
      buildYard('unscheduled'),
      buildScheduledYard('dueLater', { weekday: 4 }),
      buildScheduledYard('due'),
    ];
    const weekRoutes = [
      buildRoute('tasha', TUESDAY, ['onOtherRoute']),
      buildRoute('luis', MONDAY, ['planned']),
    ];

    expect(getOptionIds({ yards, weekRoutes })).toEqual([
      'due',
      'dueLater',
      'unscheduled',
      'planned',
      'onOtherRoute',
    ]);
  });

  it("lists the mower's own due yards before those of others", () => {
    const yards = [buildScheduledYard('a', { mowerId: 'tasha' }), buildScheduledYard('b')];

    expect(getOptionIds({ yards })).toEqual(['b', 'a']);
  });

  it('lists unscheduled yards by how long ago they were mowed', () => {
    const yards = [
      buildYard('a', { lastMowedDate: '2027-06-01' }),
      buildYard('b', { lastMowedDate: '2027-05-01' }),
    ];

    expect(getOptionIds({ yards })).toEqual(['b', 'a']);
  });

  it('marks a yard on another route that day, even when it has a later job too', () => {
    const weekRoutes = [
      buildRoute('tasha', TUESDAY, ['a']),
      buildRoute('luis', '2027-06-11', ['a']),
    ];

    expect(getOptions({ yards: [buildYard('a')], weekRoutes })).toMatchObject([
      { availability: 'onOtherRoute', job: { mowerId: 'tasha' } },
    ]);
  });

  it('counts a yard that was skipped earlier that week as due', () => {
    const yards = [buildScheduledYard('a', { weekday: 1, firstDate: MONDAY })];
    const weekRoutes = [buildRoute('luis', MONDAY, ['a:skipped'])];

    expect(getOptions({ yards, weekRoutes })).toMatchObject([
      { availability: 'due', date: MONDAY },
    ]);
  });

  it('leaves out archived yards and those already on the route', () => {
    const yards = [buildYard('a', { archived: true }), buildYard('b'), buildYard('c')];

    expect(getOptionIds({ yards, excludedYardIds: ['b'] })).toEqual(['c']);
  });
});
