import type { Coordinates } from '@services/device/types';
import { METERS_PER_DEGREE_LATITUDE } from '@utils/distance';

const MIN_METERS_PER_PIXEL = 1.2;
const FIT_PADDING_PX = 20;

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Camera = { center: Coordinates; metersPerPixel: number };

/** Rounds the latitude, so that the street grid stays in place while the camera moves. */
function getMetersPerDegreeLongitude({ lat }: Coordinates): number {
  return METERS_PER_DEGREE_LATITUDE * Math.cos((Math.round(lat) * Math.PI) / 180);
}

/** Returns meters east and south of latitude 0, longitude 0, at the scale of `reference`. */
export function toMeters({ lat, lng }: Coordinates, reference: Coordinates): Point {
  return { x: lng * getMetersPerDegreeLongitude(reference), y: -lat * METERS_PER_DEGREE_LATITUDE };
}

export function moveCoordinates(origin: Coordinates, offsetM: Point): Coordinates {
  return {
    lat: origin.lat - offsetM.y / METERS_PER_DEGREE_LATITUDE,
    lng: origin.lng + offsetM.x / getMetersPerDegreeLongitude(origin),
  };
}

/** Returns pixels from the center of the map. */
export function toPixels(coordinates: Coordinates, { center, metersPerPixel }: Camera): Point {
  const point = toMeters(coordinates, center);
  const origin = toMeters(center, center);
  return { x: (point.x - origin.x) / metersPerPixel, y: (point.y - origin.y) / metersPerPixel };
}

export function toCoordinates({ x, y }: Point, { center, metersPerPixel }: Camera): Coordinates {
  return moveCoordinates(center, { x: x * metersPerPixel, y: y * metersPerPixel });
}

/** `points` must not be empty. */
export function fitCamera(points: Coordinates[], { width, height }: Size): Camera {
  const latitudes = points.map(point => point.lat);
  const longitudes = points.map(point => point.lng);
  const southEast = { lat: Math.min(...latitudes), lng: Math.max(...longitudes) };
  const northWest = { lat: Math.max(...latitudes), lng: Math.min(...longitudes) };
  const center = {
    lat: (southEast.lat + northWest.lat) / 2,
    lng: (southEast.lng + northWest.lng) / 2,
  };
  const cornerM = toPixels(southEast, { center, metersPerPixel: 1 });
  const metersPerPixel = Math.max(
    MIN_METERS_PER_PIXEL,
    cornerM.x / Math.max(1, width / 2 - FIT_PADDING_PX),
    cornerM.y / Math.max(1, height / 2 - FIT_PADDING_PX),
  );
  return { center, metersPerPixel };
}
