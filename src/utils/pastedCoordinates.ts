import type { Coordinates } from './distance';

const DEGREES = String.raw`([+-]?\d{1,3}\.\d+)`;
const PAIR = String.raw`${DEGREES}\s*,[\s+]*${DEGREES}`;

// In order of precision: a Google Maps link holds the place (!3d…!4d…) and also the camera (@…).
const LINK_PATTERNS = [
  String.raw`!3d${DEGREES}!4d${DEGREES}`,
  String.raw`[?&](?:q|query|coordinate|daddr|destination)=(?:loc:)?${PAIR}`,
  String.raw`[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  String.raw`/(?:place|search)/${PAIR}`,
  String.raw`[?&](?:ll|center)=${PAIR}`,
  String.raw`(?:@|geo:)${PAIR}`,
].map(source => new RegExp(source));

// Decimal degrees with a point or a comma, or degrees, minutes and seconds.
const ANGLE = String.raw`([+-]?\d{1,3}(?:[.,]\d+)?)\s*°?\s*(?:([\d.]+)['′’]\s*(?:([\d.]+)["″”])?)?\s*`;
const TYPED_PAIR = new RegExp(
  String.raw`^\(?${ANGLE}([NS])?(?:\s*[,;]\s*|\s+)${ANGLE}([EW])?\)?$`,
  'i',
);

function toDegrees([degrees = '', minutes, seconds, hemisphere = '']: (
  string | undefined
)[]): number {
  const magnitude =
    Math.abs(Number(degrees.replace(',', '.'))) +
    Number(minutes ?? 0) / 60 +
    Number(seconds ?? 0) / 3600;
  return degrees.startsWith('-') || /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

function parseTypedPair(text: string): Coordinates | null {
  const match = TYPED_PAIR.exec(text);
  // Two whole numbers are more likely the start of a typed pair, or one number with a decimal comma.
  if (!match || !/[.°]|,.*,/.test(text)) {
    return null;
  }
  return { lat: toDegrees(match.slice(1, 5)), lng: toDegrees(match.slice(5, 9)) };
}

function parseLink(text: string): Coordinates | null {
  const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ').replace(/%3A/gi, ':');
  const match = LINK_PATTERNS.map(pattern => pattern.exec(link)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** Reads a latitude and longitude pair, or a maps link that contains one. A short link has none. */
export function parsePastedCoordinates(text: string): Coordinates | null {
  const normalized = text.trim().replace(/−/g, '-').replace(/\s+/g, ' ');
  const coordinates = parseTypedPair(normalized) ?? parseLink(normalized);
  const isInRange =
    coordinates !== null && Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180;
  return isInRange ? coordinates : null;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
