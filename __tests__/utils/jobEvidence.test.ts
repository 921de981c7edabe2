import { getMarkerSide, listJobFixes, suggestPin } from '@utils/jobEvidence';

import { buildCompletedJob, buildFix, YARD } from './reviewFixtures';

const UNCONFIRMED_YARD = { ...YARD, isPinConfirmed: false };

describe('listJobFixes', () => {
  it('omits a moment without coordinates', () => {
    expect(listJobFixes(buildCompletedJob({ startLat: null }))).toMatchObject([{ moment: 'end' }]);
  });

  it.each([
    [150, false],
    [150.01, true],
  ])('marks a fix at %s m as outside the radius: %s', (distanceM, expected) => {
    const job = buildCompletedJob(buildFix('start', distanceM));

    expect(listJobFixes(job)[0].isOutsideRadius).toBe(expected);
  });

  it('does not measure against an unconfirmed pin', () => {
    const job = buildCompletedJob({ ...buildFix('start', 2000), yard: UNCONFIRMED_YARD });

    expect(listJobFixes(job)[0].isOutsideRadius).toBe(false);
  });
});

describe('getMarkerSide', () => {
  it.each([
    [14, ['left', 'right']],
    [420, [undefined, undefined]],
  ])('gives fixes at 9 m and %s m the sides %p', (endDistanceM, expected) => {
    const job = buildCompletedJob(buildFix('end', endDistanceM));

    expect(listJobFixes(job).map(fix => getMarkerSide(fix, job))).toEqual(expected);
  });
});

describe('suggestPin', () => {
  it('suggests the more accurate fix for an unconfirmed pin', () => {
    const job = buildCompletedJob({ startAccuracyM: 20, endAccuracyM: 5 });

    expect(suggestPin(job, UNCONFIRMED_YARD)).toMatchObject({ moment: 'end' });
  });

  it('suggests a fix when both are far from a confirmed pin', () => {
    const job = buildCompletedJob({ ...buildFix('start', 400), ...buildFix('end', 410) });

    expect(suggestPin(job, YARD)).toMatchObject({ moment: 'start' });
  });

  it('suggests nothing when one fix agrees with a confirmed pin', () => {
    expect(suggestPin(buildCompletedJob(buildFix('end', 420)), YARD)).toBeNull();
  });

  it('never suggests a simulated fix', () => {
    const job = buildCompletedJob({ isStartMocked: true, isEndMocked: true });

    expect(suggestPin(job, UNCONFIRMED_YARD)).toBeNull();
  });

  it('never suggests a fix that would be flagged for its accuracy', () => {
    const job = buildCompletedJob({ startAccuracyM: 101, endAccuracyM: 101 });

    expect(suggestPin(job, UNCONFIRMED_YARD)).toBeNull();
  });
});
