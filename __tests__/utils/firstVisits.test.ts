import { applyVisitPins, listFirstVisits } from '@utils/firstVisits';

import { buildCompletedJob, buildFix, YARD } from './reviewFixtures';

const IMPORTED_YARD = { ...YARD, id: 'yard', address: '4 Birch Street', isPinConfirmed: false };

/** Both fixes are about `distanceM` from the centroid that the yard was imported with. */
const buildVisit = (distanceM, overrides = {}) =>
  buildCompletedJob({
    yardId: 'yard',
    yard: IMPORTED_YARD,
    flagged: true,
    flagReasons: ['pin_unconfirmed'],
    ...buildFix('start', distanceM, 5),
    ...buildFix('end', distanceM + 10, 20),
    ...overrides,
  });

describe('listFirstVisits', () => {
  it('proposes the more accurate fix as the pin', () => {
    const job = buildVisit(2000);

    expect(listFirstVisits([job], [IMPORTED_YARD])).toMatchObject([{ pin: { lat: job.startLat } }]);
  });

  it('accepts a yard without coordinates', () => {
    expect(
      listFirstVisits([buildVisit(2000)], [{ ...IMPORTED_YARD, lat: null, lng: null }]),
    ).toHaveLength(1);
  });

  it.each([
    ['has another flag', buildVisit(2000, { flagReasons: ['duration', 'pin_unconfirmed'] })],
    ['is verified', buildVisit(2000, { verifiedAt: '2027-06-08T15:00:00Z' })],
    ['is still running', buildVisit(2000, { status: 'in_progress' })],
    ['ended far from its start', buildVisit(2000, buildFix('end', 2200))],
    ['is outside the area of the address', buildVisit(16_000)],
    [
      'was at an earlier address',
      buildVisit(2000, { yard: { ...IMPORTED_YARD, address: '9 Elm Street' } }),
    ],
  ])('omits a job that %s', (_description, job) => {
    expect(listFirstVisits([job], [IMPORTED_YARD])).toEqual([]);
  });

  it("omits a yard's second job when it disagrees with the first", () => {
    const jobs = [buildVisit(2000, { id: 'first' }), buildVisit(3000, { id: 'second' })];

    expect(listFirstVisits(jobs, [IMPORTED_YARD])).toMatchObject([{ job: { id: 'first' } }]);
  });

  it('omits a job far from a pin that was confirmed afterwards', () => {
    expect(
      listFirstVisits([buildVisit(2000)], [{ ...IMPORTED_YARD, isPinConfirmed: true }]),
    ).toEqual([]);
  });
});

describe('applyVisitPins', () => {
  it('confirms a yard with two visits once', () => {
    const jobs = [buildVisit(2000), buildVisit(2020)];

    expect(applyVisitPins(listFirstVisits(jobs, [IMPORTED_YARD]))).toMatchObject([
      { lat: jobs[0].startLat, isPinConfirmed: true },
    ]);
  });

  it('leaves a confirmed pin unchanged', () => {
    const yard = { ...IMPORTED_YARD, isPinConfirmed: true };

    expect(applyVisitPins([{ job: buildVisit(20), yard, pin: yard }])).toEqual([]);
  });
});
