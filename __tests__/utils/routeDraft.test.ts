import {
  addYards,
  EMPTY_DRAFT,
  getStops,
  hasChanges,
  removeYards,
  shiftYard,
} from '@utils/routeDraft';

import { buildRoute, buildYard, TUESDAY } from './planningFixtures';

const yardsById = new Map([
  ['a', buildYard('a')],
  ['new', buildYard('new')],
  ['archived', buildYard('archived', { archived: true })],
]);
const buildJobs = stops => buildRoute('luis', TUESDAY, stops).jobs;
const getStopIds = (stops, draft) =>
  getStops(buildJobs(stops), draft, yardsById).map(stop => stop.yardId);

describe('getStops', () => {
  it('lists added yards after the saved jobs', () => {
    expect(getStopIds(['a', 'b'], addYards(EMPTY_DRAFT, ['new']))).toEqual(['a', 'b', 'new']);
  });

  it('lists a yard once when it is both saved and added', () => {
    expect(getStopIds(['a'], addYards(EMPTY_DRAFT, ['a']))).toEqual(['a']);
  });

  it('gives no coordinates to a stop whose pin is unconfirmed', () => {
    const yards = new Map([['a', buildYard('a', { lat: 40, lng: -89, isPinConfirmed: false })]]);

    expect(getStops(buildJobs(['a']), EMPTY_DRAFT, yards)).toMatchObject([
      { lat: null, lng: null },
    ]);
  });

  it('uses a pin that was confirmed after the job started', () => {
    const yards = new Map([['a', buildYard('a', { lat: 40, lng: -89, isPinConfirmed: true })]]);

    expect(getStops(buildJobs(['a:completed']), EMPTY_DRAFT, yards)).toMatchObject([
      { lat: 40, lng: -89 },
    ]);
  });

  it('leaves out an archived yard', () => {
    expect(getStopIds([], addYards(EMPTY_DRAFT, ['archived']))).toEqual([]);
  });

  it('leaves out a removed job', () => {
    expect(getStopIds(['a', 'b'], removeYards(EMPTY_DRAFT, ['a']))).toEqual(['b']);
  });

  it('restores a removed job that is added again', () => {
    expect(getStopIds(['a'], addYards(removeYards(EMPTY_DRAFT, ['a']), ['a']))).toEqual(['a']);
  });

  it('keeps a removed job that the mower started meanwhile', () => {
    expect(getStopIds(['a:in_progress'], removeYards(EMPTY_DRAFT, ['a']))).toEqual(['a']);
  });

  it('puts a job that arrived during the edit after the reordered ones', () => {
    expect(getStopIds(['c', 'a', 'b'], { ...EMPTY_DRAFT, orderedYardIds: ['b', 'a'] })).toEqual([
      'b',
      'a',
      'c',
    ]);
  });

  it('does not restore a job that left the route during the edit', () => {
    expect(getStopIds(['b'], { ...EMPTY_DRAFT, orderedYardIds: ['b', 'a'] })).toEqual(['b']);
  });
});

describe('hasChanges', () => {
  it.each([
    [['a', 'b'], false],
    [['b', 'a'], true],
  ])('compares the order %j with the saved one', (orderedYardIds, expected) => {
    const jobs = buildJobs(['a', 'b']);

    expect(hasChanges(jobs, getStops(jobs, { ...EMPTY_DRAFT, orderedYardIds }, yardsById))).toBe(
      expected,
    );
  });
});

describe('shiftYard', () => {
  it.each([
    ['b', -1, 'bac'],
    ['b', 1, 'acb'],
    ['a', -1, 'abc'],
    ['c', 1, 'abc'],
  ])('shifts %s by %i to give %s', (yardId, offset, expectedOrder) => {
    expect(shiftYard(['a', 'b', 'c'], yardId, offset).join('')).toBe(expectedOrder);
  });
});
