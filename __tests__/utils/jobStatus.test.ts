import { getDisplayStatus } from '@utils/jobStatus';

const VERIFIED_AT = '2027-06-08T15:00:00Z';

it.each([
  ['completed', false, null, 'completed'],
  ['completed', true, null, 'flagged'],
  ['completed', true, VERIFIED_AT, 'verified'],
  ['skipped', true, VERIFIED_AT, 'skipped'],
])('shows status %s, flagged %s, verifiedAt %s as %s', (status, flagged, verifiedAt, expected) => {
  expect(getDisplayStatus({ status, flagged, verifiedAt })).toBe(expected);
});
