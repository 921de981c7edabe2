export type Coordinates = { lat: number; lng: number };

const EARTH_RADIUS_M = 6_371_000;
export const METERS_PER_DEGREE_LATITUDE = 111_195;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns null unless both `lat` and `lng` are set. */
export function toCoordinates(point: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | null {
  const { lat, lng } = point;
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

type PinFields = { lat: number | null; lng: number | null; isPinConfirmed: boolean };

/** Returns null for an unconfirmed pin, which can be a postal code's centroid. */
export function getConfirmedPin(yard: PinFields): Coordinates | null {
  return yard.isPinConfirmed ? toCoordinates(yard) : null;
}
