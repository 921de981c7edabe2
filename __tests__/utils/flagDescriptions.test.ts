import { createI18n } from '@locales/i18n';
import { describeFlag } from '@utils/flagDescriptions';
import { createFormatters } from '@utils/format';

import { buildCompletedJob, buildFix, YARD } from './reviewFixtures';

const { t } = createI18n('en');
const { formatMeters } = createFormatters({ language: 'en', timeZone: 'UTC', t });

function describeJobFlag(reason, overrides) {
  return describeFlag(buildCompletedJob(overrides), reason, { t, formatMeters });
}

it.each([
  [300, 14, 'Started 300 m from the yard'],
  [9, 2000, 'Finished 2.0 km from the yard'],
  [300, 420, 'Started 300 m and finished 420 m from the yard'],
])('describes fixes at %s m and %s m as "%s"', (startDistanceM, endDistanceM, expected) => {
  const fixes = { ...buildFix('start', startDistanceM), ...buildFix('end', endDistanceM) };

  expect(describeJobFlag('distance', fixes).title).toBe(expected);
});

it("names the yard's own radius", () => {
  const { message } = describeJobFlag('distance', { yard: { ...YARD, radiusM: 400 } });

  expect(message).toBe('The limit for this yard is 400 m.');
});

it('names the worse accuracy', () => {
  expect(describeJobFlag('accuracy', { endAccuracyM: 140 }).message).toContain('off by 140 m');
});

it.each([
  ['14:04:59', 'Finished in 4 min'],
  ['14:00:30', 'Finished in under a minute'],
])('describes a job from 14:00:00 to %s as "%s"', (time, expected) => {
  expect(describeJobFlag('duration', { completedAt: `2027-06-08T${time}Z` }).title).toBe(expected);
});
