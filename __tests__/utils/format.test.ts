import { createI18n } from '@locales/i18n';
import { createFormatters, formatElapsedTime, getInitials, getStreetLine } from '@utils/format';

function createTestFormatters(language = 'en') {
  return createFormatters({ language, timeZone: 'America/Los_Angeles', t: createI18n(language).t });
}

it('shows a calendar date on its own day in a zone west of UTC', () => {
  expect(createTestFormatters().formatDate('2027-06-08', 'long')).toBe('Tuesday, June 8');
});

it('writes dates in Spanish', () => {
  expect(createTestFormatters('es').formatDate('2027-06-08', 'long')).toBe('martes, 8 de junio');
});

it("shows times in the organization's zone", () => {
  expect(createTestFormatters().formatTime('2027-06-09T06:50:00Z')).toMatch(/^11:50\sPM$/);
});

it.each([
  [null, '–'],
  [0, '0 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
])('formats a distance of %s as %s', (distanceM, expected) => {
  expect(createTestFormatters().formatMeters(distanceM)).toBe(expected);
});

it.each([
  [-5, 'just now'],
  [42, '42 min ago'],
  [60, '1 hour ago'],
  [2880, '2 days ago'],
])('describes an age of %s minutes as "%s"', (minutes, expected) => {
  expect(createTestFormatters().formatTimeAgo(0, minutes * 60_000)).toBe(expected);
});

it.each([
  [-1000, '0:00'],
  [848_000, '14:08'],
  [3_661_000, '1:01:01'],
])('formats a timer at %s ms as %s', (elapsedMs, expected) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expected);
});

it('takes the street from a full address', () => {
  expect(getStreetLine('58 Juniper Lane, Manchester, CT')).toBe('58 Juniper Lane');
});

it('does not split a surrogate pair in initials', () => {
  expect(getInitials('🌱 luis ortega')).toBe('🌱L');
});
