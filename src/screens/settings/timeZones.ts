import type { TFunction } from 'i18next';

// Hermes cannot list time zones. Any other zone is offered on a phone that is set to it.
const ZONE_KEYS = {
  'America/New_York': 'eastern',
  'America/Chicago': 'central',
  'America/Denver': 'mountain',
  'America/Phoenix': 'arizona',
  'America/Los_Angeles': 'pacific',
  'America/Anchorage': 'alaska',
  'Pacific/Honolulu': 'hawaii',
  'America/Puerto_Rico': 'puertoRico',
} as const;

function isNamedZone(timeZone: string): timeZone is keyof typeof ZONE_KEYS {
  return timeZone in ZONE_KEYS;
}

export function getTimeZoneName(timeZone: string, t: TFunction): string {
  return isNamedZone(timeZone)
    ? t(`settings.timeZone.names.${ZONE_KEYS[timeZone]}`)
    : timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function listTimeZones(extraZones: string[]): string[] {
  return [
    ...new Set([...extraZones.filter(zone => !isNamedZone(zone)), ...Object.keys(ZONE_KEYS)]),
  ];
}
